import {
  MAX_EXACT_OFFER_COUNT,
  type OfferSort,
  type OfferSummary,
  type Page,
} from '@relais/contracts';
import { sql, type RawBuilder } from 'kysely';

import type { Database } from '../../../database/create-database';
import { fetchPage, mapPage } from '../../../database/fetch-page';
import {
  buildDistanceKm,
  filterOffers,
  selectSummaryColumns,
  type OfferCriteria,
} from './search-statement';

// Offer rows are wide, so ids are ranked first, from an index where possible, and one page of rows
// is read afterwards.
const PAGE_SIZE = 20;
const TRIAL_RADII_KM = [3, 12, 40];

interface PageRequest {
  sort?: OfferSort;
  cursor?: string;
}

function getOrder(
  { origin }: OfferCriteria,
  sort: OfferSort | undefined,
): { sortKeys: RawBuilder<unknown>[]; direction: 'asc' | 'desc'; pageSize: number } {
  return sort === 'distance'
    ? { sortKeys: [buildDistanceKm(origin), sql`id`], direction: 'asc', pageSize: PAGE_SIZE }
    : { sortKeys: [sql`created_at`, sql`id`], direction: 'desc', pageSize: PAGE_SIZE };
}

/** Counts up to MAX_EXACT_OFFER_COUNT + 1 matches, and ranks the counted ones in the same scan. */
function countAndRankOffers(
  database: Database,
  criteria: OfferCriteria,
  sort: OfferSort | undefined,
): Promise<{ totalCount: number; firstIds: string[] | null }> {
  const { sortKeys, direction } = getOrder(criteria, sort);
  const order = sql.join(sortKeys.map((key) => sql`${key} ${sql.raw(direction)}`));
  const matches = filterOffers(database, criteria)
    .select(['id', 'createdAt', 'latitude', 'longitude'])
    .limit(MAX_EXACT_OFFER_COUNT + 1);
  return database
    .selectFrom(matches.as('matches'))
    .select([
      sql<number>`count(*)`.as('totalCount'),
      sql<string[] | null>`(array_agg(id order by ${order}))[:${PAGE_SIZE + 1}]`.as('firstIds'),
    ])
    .executeTakeFirstOrThrow();
}

/** A smaller circle that overfills the page holds the same nearest offers, and is cheaper to sort. */
async function rankOffers(
  database: Database,
  criteria: OfferCriteria,
  { sort, cursor }: PageRequest,
): Promise<Page<string>> {
  async function rankWithinRadius(radiusKm: number): Promise<Page<string>> {
    const matches = filterOffers(database, { ...criteria, radiusKm }).select('id');
    return mapPage(
      await fetchPage(matches, { ...getOrder(criteria, sort), cursor }),
      ({ id }) => id,
    );
  }

  for (const radiusKm of TRIAL_RADII_KM) {
    if (sort !== 'distance' || radiusKm >= criteria.radiusKm) break;
    const page = await rankWithinRadius(radiusKm);
    if (page.nextCursor) return page;
  }
  return rankWithinRadius(criteria.radiusKm);
}

/** The first page has `totalCount`. */
export async function fetchOfferPage(
  database: Database,
  userId: string,
  criteria: OfferCriteria,
  { sort, cursor }: PageRequest,
): Promise<Page<OfferSummary> & { totalCount?: number }> {
  function readOffers(offerIds: string[]): Promise<Page<OfferSummary>> {
    const offers = database.selectFrom('offers').where('id', '=', sql<string>`any(${offerIds})`);
    return fetchPage(selectSummaryColumns(offers, userId, criteria.origin), {
      ...getOrder(criteria, sort),
      cursor: undefined,
    });
  }

  const firstScan = cursor ? undefined : await countAndRankOffers(database, criteria, sort);
  const totalCount = firstScan?.totalCount;
  if (firstScan && firstScan.totalCount <= MAX_EXACT_OFFER_COUNT) {
    const page = firstScan.firstIds
      ? await readOffers(firstScan.firstIds)
      : { items: [], nextCursor: null };
    return { ...page, totalCount };
  }
  const { items: offerIds, nextCursor } = await rankOffers(database, criteria, { sort, cursor });
  return { ...(await readOffers(offerIds)), nextCursor, totalCount };
}
