import { array, number, object, string, type InferType } from 'yup';

import { createEnumSchema, uuidSchema } from '../../validation/fields';
import { communeSchema } from '../communes';
import { CONTRACT_TYPES, offerSearchSchema, SECTORS } from '../offers';

export const MAX_SEARCH_ALERT_COUNT = 10;

export const searchAlertSchema = object({
  id: string().required(),
  keyword: string().nullable().defined(),
  sectors: array(createEnumSchema(SECTORS).required()).required(),
  contractTypes: array(createEnumSchema(CONTRACT_TYPES).required()).required(),
  commune: communeSchema,
  radiusKm: number().integer().required(),
});
export type SearchAlert = InferType<typeof searchAlertSchema>;

export const createSearchAlertSchema = object({
  id: uuidSchema.required(),
  /** The query of `GET /v1/offers`. */
  search: offerSearchSchema.default(undefined).required(),
});
export type CreateSearchAlertRequest = InferType<typeof createSearchAlertSchema>;
