import { getDistanceKm, type Page, type SavedOffer } from '@relais/contracts';

import type { Database } from '../../database/create-database';
import { fetchPage, mapPage } from '../../database/fetch-page';
import { OFFER_TERMS_COLUMNS } from '../offers/offer-columns';
import { getDefaultSearchArea } from '../offers/search/search-area';
import { buildHasApplied } from '../offers/search/search-statement';

export async function listSavedOfferIds(database: Database, userId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('savedOffers')
    .select('offerId')
    .where('userId', '=', userId)
    .execute();
  return rows.map(({ offerId }) => offerId);
}

export async function listSavedOffers(
  database: Database,
  userId: string,
  cursor: string | undefined,
): Promise<Page<SavedOffer>> {
  const query = database
    .selectFrom('savedOffers')
    .innerJoin('offers', 'offers.id', 'savedOffers.offerId')
    .select([...OFFER_TERMS_COLUMNS, 'status', 'createdAt', 'latitude', 'longitude'])
    .select(buildHasApplied(userId).as('hasApplied'))
    .where('userId', '=', userId);
  const [page, { origin }] = await Promise.all([
    fetchPage(query, { cursor, sortKeys: ['savedAt', 'offerId'], direction: 'desc' }),
    getDefaultSearchArea(database, userId),
  ]);
  return mapPage(page, (offer) => ({
    ...offer,
    distanceKm: Math.round(getDistanceKm(origin, offer)),
  }));
}
