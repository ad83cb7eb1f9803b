import { apiRoutes } from '@relais/contracts';

import type { Feature } from '../../feature';
import { implementRoute } from '../../http/implement-route';
import { getStaffQueues } from './get-staff-queues';
import { getToday } from './get-today';

export const todayFeature: Feature = {
  routeHandlers: [
    implementRoute(apiRoutes.getStaffQueues, ({ services, user }) =>
      getStaffQueues(services.database, user),
    ),
    implementRoute(apiRoutes.getToday, ({ services, user }) => getToday(services, user)),
  ],
};
