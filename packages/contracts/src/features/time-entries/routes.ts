import { createPageSchema, idParamsSchema, pageQuerySchema } from '../../api/common-schemas';
import { defineRoute } from '../../api/route';
import {
  approveTimeEntriesSchema,
  correctTimeEntrySchema,
  createTimeEntrySchema,
  pendingTimesheetSchema,
  rejectTimeEntrySchema,
  staffTimeEntriesQuerySchema,
  staffTimeEntrySchema,
  staffTimesheetSchema,
  submitTimeEntrySchema,
  timeEntrySchema,
  timesheetQuerySchema,
  timesheetSchema,
} from './schemas';

export type TimeEntriesErrorCode =
  | 'break_too_long'
  | 'time_entry_already_decided'
  | 'time_entry_in_future'
  | 'time_entry_outside_assignment'
  | 'time_entry_overlap';

export const timeEntriesRoutes = {
  getTimesheet: defineRoute({
    method: 'GET',
    path: '/v1/timesheet',
    summary: "Get the user's time entries and assignments of one week",
    allowedRoles: ['temp'],
    topics: ['time_entries', 'assignments'],
    query: timesheetQuerySchema,
    response: timesheetSchema,
  }),
  submitTimeEntry: defineRoute({
    method: 'POST',
    path: '/v1/time-entries',
    summary: 'Submit a shift for approval',
    allowedRoles: ['temp'],
    topics: ['time_entries'],
    body: submitTimeEntrySchema,
    response: timeEntrySchema,
    successStatus: 201,
  }),
  deleteTimeEntry: defineRoute({
    method: 'DELETE',
    path: '/v1/time-entries/:id',
    summary: "Delete one of the user's entries while it is submitted",
    allowedRoles: ['temp'],
    topics: ['time_entries'],
    params: idParamsSchema,
  }),
  listPendingTimesheets: defineRoute({
    method: 'GET',
    path: '/v1/staff/timesheets',
    summary: "List the workers' weeks that have submitted entries, oldest first",
    allowedRoles: ['staff'],
    topics: ['time_entries', 'assignments'],
    query: pageQuerySchema,
    response: createPageSchema(pendingTimesheetSchema),
  }),
  getStaffTimesheet: defineRoute({
    method: 'GET',
    path: '/v1/staff/users/:id/timesheet',
    summary: "Get a worker's time entries and assignments of one week",
    allowedRoles: ['staff'],
    topics: ['time_entries', 'assignments'],
    params: idParamsSchema,
    query: timesheetQuerySchema,
    response: staffTimesheetSchema,
  }),
  listStaffTimeEntries: defineRoute({
    method: 'GET',
    path: '/v1/staff/time-entries',
    summary: "List the time entries of the staff member's branches, latest date first",
    allowedRoles: ['staff'],
    topics: ['time_entries'],
    query: staffTimeEntriesQuerySchema,
    response: createPageSchema(staffTimeEntrySchema),
  }),
  createStaffTimeEntry: defineRoute({
    method: 'POST',
    path: '/v1/staff/time-entries',
    summary: 'Enter an approved shift for a worker',
    allowedRoles: ['staff'],
    topics: ['time_entries'],
    body: createTimeEntrySchema,
    response: timeEntrySchema,
    successStatus: 201,
  }),
  approveTimeEntries: defineRoute({
    method: 'POST',
    path: '/v1/staff/time-entries/approve',
    summary: 'Approve submitted entries, all or none',
    allowedRoles: ['staff'],
    topics: ['time_entries'],
    body: approveTimeEntriesSchema,
  }),
  correctTimeEntry: defineRoute({
    method: 'POST',
    path: '/v1/staff/time-entries/:id/correct',
    summary: "Replace an entry's shift with a reason, and approve it",
    allowedRoles: ['staff'],
    topics: ['time_entries'],
    params: idParamsSchema,
    body: correctTimeEntrySchema,
  }),
  rejectTimeEntry: defineRoute({
    method: 'POST',
    path: '/v1/staff/time-entries/:id/reject',
    summary: 'Reject an entry with a reason',
    allowedRoles: ['staff'],
    topics: ['time_entries'],
    params: idParamsSchema,
    body: rejectTimeEntrySchema,
  }),
};
