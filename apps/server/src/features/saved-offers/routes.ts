import { apiRoutes } from '@relais/contracts';

import type { Feature } from '../../feature';
import { implementRoute } from '../../http/implement-route';
import { listSavedOfferIds, listSavedOffers } from './list-saved-offers';
import { removeSavedOffer, saveOffer } from './save-offer';

export const savedOffersFeature: Feature = {
  routeHandlers: [
    implementRoute(apiRoutes.listSavedOffers, ({ services, user, query }) =>
      listSavedOffers(services.database, user.id, query.cursor),
    ),
    implementRoute(apiRoutes.getSavedOfferIds, async ({ services, user }) => ({
      offerIds: await listSavedOfferIds(services.database, user.id),
    })),
    implementRoute(apiRoutes.saveOffer, ({ services, user, params }) =>
      saveOffer(services, user.id, params.id),
    ),
    implementRoute(apiRoutes.removeSavedOffer, ({ services, user, params }) =>
      removeSavedOffer(services, user.id, params.id),
    ),
  ],
};
