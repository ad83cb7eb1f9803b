import { array, number, object, string, type InferType } from 'yup';

import { createEnumSchema } from '../../validation/fields';

const positionSchema = object({ latitude: number().required(), longitude: number().required() });

const mapLocationSchema = positionSchema.shape({
  kind: createEnumSchema(['commune', 'branch']).required(),
  /** The commune code or the branch id. */
  id: string().required(),
  name: string().required(),
  distanceKm: number().integer().required(),
  /** 0 for a branch. */
  offerCount: number().integer().required(),
});
export type MapLocation = InferType<typeof mapLocationSchema>;

export const offerMapSchema = object({
  origin: positionSchema,
  /** The commune at `origin`; null around a position. */
  city: string().nullable().defined(),
  radiusKm: number().integer().required(),
  /** Every commune with a matching offer, highest `offerCount` first. */
  communes: array(mapLocationSchema).required(),
  /** The branches within `radiusKm` and the user's own, nearest first. */
  branches: array(mapLocationSchema).required(),
});
export type OfferMap = InferType<typeof offerMapSchema>;
