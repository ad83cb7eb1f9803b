import {
  MAX_RADIUS_KM,
  RADIUS_STEPS_KM,
  type OfferSearch,
  type OfferSearchResult,
} from '@relais/contracts';

import type { Database } from '../../database/create-database';
import type { Services } from '../../services';
import { fetchOfferPage } from './search/fetch-offer-page';
import { resolveKeyword } from './search/resolve-keyword';
import { resolveSearchArea } from './search/search-area';
import {
  buildDistanceKm,
  countOffers,
  filterOffers,
  type OfferCriteria,
} from './search/search-statement';

async function findWiderSearch(
  database: Database,
  criteria: OfferCriteria,
): Promise<OfferSearchResult['widerSearch']> {
  const { nearestKm } = await filterOffers(database, { ...criteria, radiusKm: MAX_RADIUS_KM })
    .select(({ fn }) => fn.min<number | null>(buildDistanceKm(criteria.origin)).as('nearestKm'))
    .executeTakeFirstOrThrow();
  const radiusKm = RADIUS_STEPS_KM.find((stepKm) => nearestKm !== null && stepKm >= nearestKm);
  if (!radiusKm) return null;
  return { radiusKm, offerCount: await countOffers(database, { ...criteria, radiusKm }) };
}

export async function resolveOfferSearch(
  services: Services,
  userId: string,
  search: OfferSearch,
): Promise<{ criteria: OfferCriteria; city: string | null; correctedKeyword: string | null }> {
  const [{ origin, city, radiusKm }, { textQuery, correctedKeyword }] = await Promise.all([
    resolveSearchArea(services, userId, search),
    resolveKeyword(services.database, search.keyword),
  ]);
  const criteria = {
    origin,
    radiusKm,
    textQuery,
    sectors: search.sector,
    contractTypes: search.contractType,
  };
  return { criteria, city, correctedKeyword };
}

export async function searchOffers(
  services: Services,
  userId: string,
  search: OfferSearch,
): Promise<OfferSearchResult> {
  const { database } = services;
  const { criteria, city, correctedKeyword } = await resolveOfferSearch(services, userId, search);
  const page = await fetchOfferPage(database, userId, criteria, search);
  const widerSearch = page.totalCount === 0 ? await findWiderSearch(database, criteria) : null;
  return { ...page, city, radiusKm: criteria.radiusKm, correctedKeyword, widerSearch };
}
