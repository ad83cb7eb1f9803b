import { apiRoutes } from '@relais/contracts';

import type { Feature } from '../../feature';
import { implementRoute } from '../../http/implement-route';
import { closeOffer, createOffer, updateOffer } from './edit-offer';
import { getOffer } from './get-offer';
import { importOffersCommand } from './import/import-offers-command';
import { searchOffers } from './search-offers';
import { pruneVocabularyJob } from './search/vocabulary';
import { getStaffOffer, listStaffOffers } from './staff-offers';

export const offersFeature: Feature = {
  routeHandlers: [
    implementRoute(apiRoutes.searchOffers, ({ services, user, query }) =>
      searchOffers(services, user.id, query),
    ),
    implementRoute(apiRoutes.getOffer, ({ services, user, params }) =>
      getOffer(services, user.id, params.id),
    ),
    implementRoute(apiRoutes.listStaffOffers, ({ services, user, query }) =>
      listStaffOffers(services.database, user, query),
    ),
    implementRoute(apiRoutes.getStaffOffer, ({ services, user, params }) =>
      getStaffOffer(services.database, user, params.id),
    ),
    implementRoute(apiRoutes.createOffer, ({ services, user, body }) =>
      createOffer(services, user, body),
    ),
    implementRoute(apiRoutes.updateOffer, ({ services, user, params, body }) =>
      updateOffer(services, user, params.id, body),
    ),
    implementRoute(apiRoutes.closeOffer, ({ services, user, params }) =>
      closeOffer(services, user, params.id),
    ),
  ],
  jobs: [pruneVocabularyJob],
  commands: [importOffersCommand],
};
