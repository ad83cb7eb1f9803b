import { apiRoutes } from '@relais/contracts';

import type { Feature } from '../../feature';
import { implementRoute } from '../../http/implement-route';
import { runDecision } from '../audit/staff-decisions';
import { extendAssignments, previewBulkExtension } from './extend-assignments';

export const assignmentExtensionsFeature: Feature = {
  routeHandlers: [
    implementRoute(apiRoutes.previewBulkExtension, ({ services, user, body }) =>
      runDecision(services, user, (context) => previewBulkExtension(context, body)),
    ),
    implementRoute(apiRoutes.extendAssignments, ({ services, user, body }) =>
      runDecision(services, user, (context) => extendAssignments(context, body)),
    ),
  ],
};
