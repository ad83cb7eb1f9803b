import { apiRoutes } from '@relais/contracts';

import type { Feature } from '../../feature';
import { implementRoute } from '../../http/implement-route';
import { runDecision } from '../audit/staff-decisions';
import { approveTimeEntries } from './approve-time-entries';
import { createStaffTimeEntry } from './create-staff-time-entry';
import { getStaffTimesheet, getTimesheet } from './get-timesheet';
import { listPendingTimesheets } from './list-pending-timesheets';
import { listStaffTimeEntries } from './list-staff-time-entries';
import { correctTimeEntry, rejectTimeEntry } from './revise-time-entry';
import { deleteTimeEntry, submitTimeEntry } from './submit-time-entry';

export const timeEntriesFeature: Feature = {
  routeHandlers: [
    implementRoute(apiRoutes.getTimesheet, ({ services, user, query }) =>
      getTimesheet(services, user, query.weekStart),
    ),
    implementRoute(apiRoutes.submitTimeEntry, ({ services, user, body }) =>
      submitTimeEntry(services, user, body),
    ),
    implementRoute(apiRoutes.deleteTimeEntry, ({ services, user, params }) =>
      deleteTimeEntry(services, user.id, params.id),
    ),
    implementRoute(apiRoutes.listPendingTimesheets, ({ services, user, query }) =>
      listPendingTimesheets(services, user, query.cursor),
    ),
    implementRoute(apiRoutes.getStaffTimesheet, ({ services, user, params, query }) =>
      getStaffTimesheet(services, user, params.id, query.weekStart),
    ),
    implementRoute(apiRoutes.listStaffTimeEntries, ({ services, user, query }) =>
      listStaffTimeEntries(services, user, query),
    ),
    implementRoute(apiRoutes.createStaffTimeEntry, ({ services, user, body }) =>
      runDecision(services, user, (context) => createStaffTimeEntry(context, body)),
    ),
    implementRoute(apiRoutes.approveTimeEntries, ({ services, user, body }) =>
      runDecision(services, user, (context) => approveTimeEntries(context, body.timeEntryIds)),
    ),
    implementRoute(apiRoutes.correctTimeEntry, ({ services, user, params, body }) =>
      runDecision(services, user, (context) => correctTimeEntry(context, params.id, body)),
    ),
    implementRoute(apiRoutes.rejectTimeEntry, ({ services, user, params, body }) =>
      runDecision(services, user, (context) => rejectTimeEntry(context, params.id, body)),
    ),
  ],
};
