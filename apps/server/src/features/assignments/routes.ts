import { apiRoutes } from '@relais/contracts';

import type { Feature } from '../../feature';
import { implementRoute } from '../../http/implement-route';
import { runDecision } from '../audit/staff-decisions';
import {
  cancelAssignment,
  endAssignmentEarly,
  extendAssignment,
  updateAssignment,
} from './change-assignment';
import { createAssignment } from './create-assignment';
import { getAssignment, getStaffAssignment } from './get-assignment';
import { listAssignments, listStaffAssignments } from './list-assignments';

export const assignmentsFeature: Feature = {
  routeHandlers: [
    implementRoute(apiRoutes.listAssignments, ({ services, user, query }) =>
      listAssignments(services, user, query.cursor),
    ),
    implementRoute(apiRoutes.getAssignment, ({ services, user, params }) =>
      getAssignment(services, user.id, params.id),
    ),
    implementRoute(apiRoutes.listStaffAssignments, ({ services, user, query }) =>
      listStaffAssignments(services, user, query),
    ),
    implementRoute(apiRoutes.getStaffAssignment, ({ services, user, params }) =>
      getStaffAssignment(services, user, params.id),
    ),
    implementRoute(apiRoutes.createAssignment, ({ services, user, body }) =>
      createAssignment(services, user, body),
    ),
    implementRoute(apiRoutes.updateAssignment, ({ services, user, params, body }) =>
      runDecision(services, user, (context) => updateAssignment(context, params.id, body)),
    ),
    implementRoute(apiRoutes.extendAssignment, ({ services, user, params, body }) =>
      runDecision(services, user, (context) => extendAssignment(context, params.id, body)),
    ),
    implementRoute(apiRoutes.endAssignmentEarly, ({ services, user, params, body }) =>
      runDecision(services, user, (context) =>
        endAssignmentEarly(context, params.id, body.endDate),
      ),
    ),
    implementRoute(apiRoutes.cancelAssignment, ({ services, user, params }) =>
      runDecision(services, user, (context) => cancelAssignment(context, params.id)),
    ),
  ],
};
