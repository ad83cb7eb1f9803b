import { array, object, string } from 'yup';

import { createPageSchema, idParamsSchema, pageQuerySchema } from '../../api/common-schemas';
import { defineRoute, WORKER_ROLES } from '../../api/route';
import { savedOfferSchema } from './schemas';

export type SavedOffersErrorCode = 'saved_offer_limit_reached';

export const savedOffersRoutes = {
  listSavedOffers: defineRoute({
    method: 'GET',
    path: '/v1/saved-offers',
    summary: "List the user's saved offers, open or closed, last saved first",
    allowedRoles: WORKER_ROLES,
    topics: ['saved_offers', 'offers', 'applications'],
    query: pageQuerySchema,
    response: createPageSchema(savedOfferSchema),
  }),
  getSavedOfferIds: defineRoute({
    method: 'GET',
    path: '/v1/saved-offers/ids',
    summary: "Get the ids of all the user's saved offers",
    allowedRoles: WORKER_ROLES,
    topics: ['saved_offers'],
    response: object({ offerIds: array(string().required()).required() }),
  }),
  saveOffer: defineRoute({
    method: 'PUT',
    path: '/v1/saved-offers/:id',
    summary: 'Add an offer to the saved offers',
    allowedRoles: WORKER_ROLES,
    topics: ['saved_offers'],
    params: idParamsSchema,
  }),
  removeSavedOffer: defineRoute({
    method: 'DELETE',
    path: '/v1/saved-offers/:id',
    summary: 'Remove an offer from the saved offers',
    allowedRoles: WORKER_ROLES,
    topics: ['saved_offers'],
    params: idParamsSchema,
  }),
};
