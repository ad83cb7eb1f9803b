import { apiRoutes } from '@relais/contracts';

import type { Feature } from '../../feature';
import { implementRoute } from '../../http/implement-route';
import { listAuditEvents } from './list-audit-events';

export const auditFeature: Feature = {
  routeHandlers: [
    implementRoute(apiRoutes.listAuditEvents, ({ services, query }) =>
      listAuditEvents(services.database, query),
    ),
  ],
};
