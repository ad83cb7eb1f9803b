import { apiRoutes } from '@relais/contracts';

import type { Feature } from '../../feature';
import { implementRoute } from '../../http/implement-route';
import { importCommunesCommand } from './import-communes-command';
import { searchCommunes } from './search-communes';

export const communesFeature: Feature = {
  routeHandlers: [
    implementRoute(apiRoutes.searchCommunes, async ({ services, query }) => ({
      items: await searchCommunes(services.database, query.query),
      nextCursor: null,
    })),
  ],
  commands: [importCommunesCommand],
};
