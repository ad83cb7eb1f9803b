import { object } from 'yup';

import { createPageSchema } from '../../api/common-schemas';
import { defineRoute, WORKER_ROLES } from '../../api/route';
import { communeCodeSchema } from '../communes';
import { offerSearchSchema, offerSummarySchema } from '../offers';
import { offerMapSchema } from './schemas';

export const mapRoutes = {
  getOfferMap: defineRoute({
    method: 'GET',
    path: '/v1/map',
    summary: 'Count all the offers of a search by commune, and list the branches of its area',
    allowedRoles: WORKER_ROLES,
    topics: ['offers', 'branches'],
    query: offerSearchSchema,
    response: offerMapSchema,
  }),
  listCommuneOffers: defineRoute({
    method: 'GET',
    path: '/v1/map/communes/:code/offers',
    summary: 'List the offers of a search that lie in one commune',
    allowedRoles: WORKER_ROLES,
    topics: ['offers'],
    params: object({ code: communeCodeSchema.required() }),
    query: offerSearchSchema,
    response: createPageSchema(offerSummarySchema),
  }),
};
