import type { Timestamp } from '../../database/column-types';

export interface SavedOffersTables {
  savedOffers: { userId: string; offerId: string; savedAt: Timestamp };
}
