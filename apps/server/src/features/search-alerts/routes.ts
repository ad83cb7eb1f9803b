import { apiRoutes } from '@relais/contracts';

import type { Feature } from '../../feature';
import { implementRoute } from '../../http/implement-route';
import { createSearchAlert } from './create-search-alert';
import { deleteSearchAlert } from './delete-search-alert';
import { getSearchAlert, listSearchAlerts } from './list-search-alerts';
import { notifySearchAlertsJob } from './notify-search-alerts';

export const searchAlertsFeature: Feature = {
  routeHandlers: [
    implementRoute(apiRoutes.listSearchAlerts, async ({ services, user }) => ({
      items: await listSearchAlerts(services.database, user.id),
      nextCursor: null,
    })),
    implementRoute(apiRoutes.getSearchAlert, ({ services, user, params }) =>
      getSearchAlert(services.database, user.id, params.id),
    ),
    implementRoute(apiRoutes.createSearchAlert, ({ services, user, body }) =>
      createSearchAlert(services, user, body),
    ),
    implementRoute(apiRoutes.deleteSearchAlert, ({ services, user, params }) =>
      deleteSearchAlert(services, user.id, params.id),
    ),
  ],
  jobs: [notifySearchAlertsJob],
};
