import { apiRoutes } from '@relais/contracts';

import type { Feature } from '../../feature';
import { implementRoute } from '../../http/implement-route';
import { changePassword } from './change-password';
import { deleteAuthSession, listAuthSessions } from './manage-auth-sessions';

export const settingsFeature: Feature = {
  routeHandlers: [
    implementRoute(apiRoutes.changePassword, ({ services, user, body }) =>
      changePassword(services, user, body),
    ),
    implementRoute(apiRoutes.listAuthSessions, ({ services, user, query }) =>
      listAuthSessions(services, user, query.cursor),
    ),
    implementRoute(apiRoutes.deleteAuthSession, ({ services, user, params }) =>
      deleteAuthSession(services, user.id, params.id),
    ),
  ],
};
