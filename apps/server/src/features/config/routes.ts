import { apiRoutes } from '@relais/contracts';

import type { Feature } from '../../feature';
import { implementRoute } from '../../http/implement-route';

export const configFeature: Feature = {
  routeHandlers: [
    implementRoute(apiRoutes.getConfig, ({ services }) => {
      const { featureFlags, minimumWageCents, minimumAppVersion } = services.config;
      return { featureFlags, minimumWageCents, minimumAppVersion };
    }),
  ],
};
