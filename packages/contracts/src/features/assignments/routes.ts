import { createPageSchema, idParamsSchema, pageQuerySchema } from '../../api/common-schemas';
import { defineRoute } from '../../api/route';
import {
  assignmentDetailsSchema,
  assignmentEndSchema,
  assignmentSchema,
  createAssignmentSchema,
  extendAssignmentSchema,
  staffAssignmentSchema,
  staffAssignmentsQuerySchema,
} from './schemas';

export type AssignmentsErrorCode =
  | 'assignment_already_started'
  | 'assignment_application_not_accepted'
  | 'assignment_cancelled'
  | 'assignment_documents_expiring'
  | 'assignment_end_not_earlier'
  | 'assignment_end_not_later'
  | 'assignment_has_later_hours'
  | 'assignment_user_deleted'
  | 'conversion_documents_missing'
  | 'conversion_email_unverified';

export const assignmentsRoutes = {
  listAssignments: defineRoute({
    method: 'GET',
    path: '/v1/assignments',
    summary: "List the user's assignments: active, planned, ended, then cancelled",
    allowedRoles: ['temp'],
    topics: ['assignments'],
    query: pageQuerySchema,
    response: createPageSchema(assignmentSchema),
  }),
  getAssignment: defineRoute({
    method: 'GET',
    path: '/v1/assignments/:id',
    summary: "Get one of the user's assignments",
    allowedRoles: ['temp'],
    topics: ['assignments'],
    params: idParamsSchema,
    response: assignmentSchema,
  }),
  listStaffAssignments: defineRoute({
    method: 'GET',
    path: '/v1/staff/assignments',
    summary: "List the assignments of the staff member's branches by end date",
    allowedRoles: ['staff'],
    topics: ['assignments'],
    query: staffAssignmentsQuerySchema,
    response: createPageSchema(staffAssignmentSchema),
  }),
  getStaffAssignment: defineRoute({
    method: 'GET',
    path: '/v1/staff/assignments/:id',
    summary: 'Get an assignment with its worker',
    allowedRoles: ['staff'],
    topics: ['assignments'],
    params: idParamsSchema,
    response: staffAssignmentSchema,
  }),
  createAssignment: defineRoute({
    method: 'POST',
    path: '/v1/staff/assignments',
    summary: 'Create an assignment; the first one converts a candidate to a temp worker',
    allowedRoles: ['staff'],
    topics: ['assignments', 'users'],
    body: createAssignmentSchema,
    response: staffAssignmentSchema,
    successStatus: 201,
  }),
  updateAssignment: defineRoute({
    method: 'PUT',
    path: '/v1/staff/assignments/:id',
    summary: "Replace an assignment's details; existing time entries keep their rate",
    allowedRoles: ['staff'],
    topics: ['assignments'],
    params: idParamsSchema,
    body: assignmentDetailsSchema,
  }),
  extendAssignment: defineRoute({
    method: 'POST',
    path: '/v1/staff/assignments/:id/extend',
    summary: "Move an assignment's end to a later date",
    allowedRoles: ['staff'],
    topics: ['assignments'],
    params: idParamsSchema,
    body: extendAssignmentSchema,
  }),
  endAssignmentEarly: defineRoute({
    method: 'POST',
    path: '/v1/staff/assignments/:id/end-early',
    summary: "Move an assignment's end to an earlier date",
    allowedRoles: ['staff'],
    topics: ['assignments'],
    params: idParamsSchema,
    body: assignmentEndSchema,
  }),
  cancelAssignment: defineRoute({
    method: 'POST',
    path: '/v1/staff/assignments/:id/cancel',
    summary: 'Cancel an assignment that has not started',
    allowedRoles: ['staff'],
    topics: ['assignments'],
    params: idParamsSchema,
  }),
};
