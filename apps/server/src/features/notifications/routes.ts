import { apiRoutes } from '@relais/contracts';

import type { Feature } from '../../feature';
import { implementRoute } from '../../http/implement-route';
import { listNotifications } from './list-notifications';
import { markAllNotificationsRead, markNotificationRead } from './mark-notifications-read';

export const notificationsFeature: Feature = {
  routeHandlers: [
    implementRoute(apiRoutes.listNotifications, ({ services, user, query }) =>
      listNotifications(services, user, query.cursor),
    ),
    implementRoute(apiRoutes.markNotificationRead, ({ services, user, params }) =>
      markNotificationRead(services, user.id, params.id),
    ),
    implementRoute(apiRoutes.markAllNotificationsRead, ({ services, user }) =>
      markAllNotificationsRead(services, user.id),
    ),
  ],
};
