import { apiRoutes } from '@relais/contracts';

import type { Feature } from '../../feature';
import { implementRoute } from '../../http/implement-route';
import { getHome } from './get-home';

export const homeFeature: Feature = {
  routeHandlers: [
    implementRoute(apiRoutes.getHome, ({ services, user }) => getHome(services, user)),
  ],
};
