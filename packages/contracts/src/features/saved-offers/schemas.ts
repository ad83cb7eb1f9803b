import type { InferType } from 'yup';

import { createEnumSchema } from '../../validation/fields';
import { OFFER_STATUSES, offerSummarySchema } from '../offers';

export const MAX_SAVED_OFFER_COUNT = 100;

export const savedOfferSchema = offerSummarySchema.shape({
  status: createEnumSchema(OFFER_STATUSES).required(),
});
export type SavedOffer = InferType<typeof savedOfferSchema>;
