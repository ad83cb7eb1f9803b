import { createPageSchema, idParamsSchema } from '../../api/common-schemas';
import { defineRoute, WORKER_ROLES } from '../../api/route';
import { createOfferSchema, offerFieldsSchema } from './offer-fields';
import {
  offerSchema,
  offerSearchResultSchema,
  offerSearchSchema,
  staffOfferQuerySchema,
  staffOfferSchema,
  staffOfferSummarySchema,
} from './schemas';

export type OffersErrorCode = 'offer_closed';

export const offersRoutes = {
  searchOffers: defineRoute({
    method: 'GET',
    path: '/v1/offers',
    summary: "Search the open offers; the default area is the user's commune and radius",
    allowedRoles: WORKER_ROLES,
    topics: ['offers'],
    query: offerSearchSchema,
    response: offerSearchResultSchema,
  }),
  getOffer: defineRoute({
    method: 'GET',
    path: '/v1/offers/:id',
    summary: 'Get an offer, open or closed',
    allowedRoles: WORKER_ROLES,
    topics: ['offers', 'applications', 'cvs'],
    params: idParamsSchema,
    response: offerSchema,
  }),
  listStaffOffers: defineRoute({
    method: 'GET',
    path: '/v1/staff/offers',
    summary: "List the offers of the staff member's branches, newest first",
    allowedRoles: ['staff'],
    topics: ['offers', 'applications'],
    query: staffOfferQuerySchema,
    response: createPageSchema(staffOfferSummarySchema),
  }),
  getStaffOffer: defineRoute({
    method: 'GET',
    path: '/v1/staff/offers/:id',
    summary: "Get an offer of one of the staff member's branches",
    allowedRoles: ['staff'],
    topics: ['offers', 'applications'],
    params: idParamsSchema,
    response: staffOfferSchema,
  }),
  createOffer: defineRoute({
    method: 'POST',
    path: '/v1/staff/offers',
    summary: 'Publish an offer',
    allowedRoles: ['staff'],
    topics: ['offers'],
    body: createOfferSchema,
    response: staffOfferSchema,
    successStatus: 201,
  }),
  updateOffer: defineRoute({
    method: 'PUT',
    path: '/v1/staff/offers/:id',
    summary: 'Replace the fields of an open offer',
    allowedRoles: ['staff'],
    topics: ['offers'],
    params: idParamsSchema,
    body: offerFieldsSchema,
    response: staffOfferSchema,
  }),
  closeOffer: defineRoute({
    method: 'POST',
    path: '/v1/staff/offers/:id/close',
    summary: 'Remove an offer from the search and refuse new applications',
    allowedRoles: ['staff'],
    topics: ['offers'],
    params: idParamsSchema,
    response: staffOfferSchema,
  }),
};
