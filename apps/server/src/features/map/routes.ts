import { apiRoutes } from '@relais/contracts';

import type { Feature } from '../../feature';
import { implementRoute } from '../../http/implement-route';
import { getOfferMap } from './get-offer-map';
import { listCommuneOffers } from './list-commune-offers';

export const mapFeature: Feature = {
  routeHandlers: [
    implementRoute(apiRoutes.getOfferMap, ({ services, user, query }) =>
      getOfferMap(services, user, query),
    ),
    implementRoute(apiRoutes.listCommuneOffers, ({ services, user, params, query }) =>
      listCommuneOffers(services, user.id, params.code, query),
    ),
  ],
};
