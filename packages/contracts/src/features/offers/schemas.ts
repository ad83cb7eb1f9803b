import { array, boolean, number, object, string, type InferType } from 'yup';

import { createPageSchema, pageQuerySchema } from '../../api/common-schemas';
import {
  createEnumSchema,
  createRepeatedSchema,
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
} from '../../validation/fields';
import { branchSchema } from '../branches';
import { communeCodeSchema, radiusKmSchema } from '../communes';
import { CONTRACT_TYPES } from './offer-fields';
import { SECTORS } from './sectors';

export const OFFER_STATUSES = ['open', 'closed'] as const;
export type OfferStatus = (typeof OFFER_STATUSES)[number];

export const OFFER_SORTS = ['newest', 'distance'] as const;
export type OfferSort = (typeof OFFER_SORTS)[number];

/** Counting stops one above this value, which the app shows as "1 000+". */
export const MAX_EXACT_OFFER_COUNT = 1000;

/** What every view of an offer shows. Pay is gross an hour; `payMaxCents` is null for one rate. */
export const offerTermsSchema = object({
  id: string().required(),
  title: string().required(),
  clientName: string().nullable().defined(),
  sector: createEnumSchema(SECTORS).required(),
  contractType: createEnumSchema(CONTRACT_TYPES).required(),
  city: string().required(),
  payMinCents: number().integer().nullable().defined(),
  payMaxCents: number().integer().nullable().defined(),
  weeklyMinutes: number().integer().nullable().defined(),
  startDate: string().nullable().defined(),
});
export type OfferTerms = InferType<typeof offerTermsSchema>;

export const offerSummarySchema = offerTermsSchema.shape({
  distanceKm: number().integer().required(),
  hasApplied: boolean().required(),
  createdAt: string().required(),
});
export type OfferSummary = InferType<typeof offerSummarySchema>;

const offerContentSchema = offerTermsSchema.shape({
  description: string().required(),
  requirements: array(string().required()).required(),
  status: createEnumSchema(OFFER_STATUSES).required(),
  createdAt: string().required(),
});
export type OfferContent = InferType<typeof offerContentSchema>;

export const offerSchema = offerContentSchema.shape({
  /** From the user's commune. */
  distanceKm: number().integer().required(),
  branch: branchSchema,
  applicationId: string().nullable().defined(),
});
export type Offer = InferType<typeof offerSchema>;

const keywordSchema = createTextSchema(100);

export const offerSearchSchema = pageQuerySchema.shape(
  {
    keyword: keywordSchema,
    sector: createRepeatedSchema(createEnumSchema(SECTORS).required()).max(SECTORS.length),
    contractType: createRepeatedSchema(createEnumSchema(CONTRACT_TYPES).required()).max(
      CONTRACT_TYPES.length,
    ),
    communeCode: communeCodeSchema,
    latitude: latitudeSchema.when('longitude', ([longitude], schema) =>
      longitude === undefined ? schema : schema.required(),
    ),
    longitude: longitudeSchema.when('latitude', ([latitude], schema) =>
      latitude === undefined ? schema : schema.required(),
    ),
    radiusKm: radiusKmSchema,
    sort: createEnumSchema(OFFER_SORTS),
  },
  [['latitude', 'longitude']],
);
export type OfferSearch = InferType<typeof offerSearchSchema>;

export const offerSearchResultSchema = createPageSchema(offerSummarySchema).shape({
  /** The commune at the centre of the search; null around a position. */
  city: string().nullable().defined(),
  radiusKm: number().integer().required(),
  correctedKeyword: string().nullable().defined(),
  /** On the first page only. */
  totalCount: number().integer(),
  /** For an empty result, the smallest radius step that has offers. */
  widerSearch: object({
    radiusKm: number().integer().required(),
    offerCount: number().integer().required(),
  })
    .nullable()
    .defined(),
});
export type OfferSearchResult = InferType<typeof offerSearchResultSchema>;

export const recommendedOffersSchema = object({
  items: array(offerSummarySchema).required(),
  radiusKm: number().integer().required(),
  /** The open offers within `radiusKm`; see MAX_EXACT_OFFER_COUNT. */
  nearbyCount: number().integer().required(),
});
export type RecommendedOffers = InferType<typeof recommendedOffersSchema>;

export const staffOfferQuerySchema = pageQuerySchema.shape({
  status: createEnumSchema(OFFER_STATUSES),
  keyword: keywordSchema,
});
export type StaffOfferQuery = InferType<typeof staffOfferQuerySchema>;

export const staffOfferSummarySchema = offerTermsSchema.shape({
  applicationCount: number().integer().required(),
  createdAt: string().required(),
});
export type StaffOfferSummary = InferType<typeof staffOfferSummarySchema>;

export const staffOfferSchema = offerContentSchema.shape({
  applicationCount: number().integer().required(),
  branchId: string().required(),
  communeCode: string().required(),
});
export type StaffOffer = InferType<typeof staffOfferSchema>;
