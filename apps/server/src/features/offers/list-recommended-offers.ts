import type { OfferSummary, Position, RecommendedOffers } from '@relais/contracts';

import type { Database } from '../../database/create-database';
import type { Services } from '../../services';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import { getProfile } from '../profile/get-profile';
import { buildTextQuery } from './search/resolve-keyword';
import { getDefaultSearchArea } from './search/search-area';
import {
  buildHasApplied,
  countOffers,
  selectOfferSummaries,
  type OfferCriteria,
} from './search/search-statement';
import { extractSearchWords } from './search/vocabulary';

const RECOMMENDATION_COUNT = 6;

/** Takes the newest offers of each criteria in turn, until there are RECOMMENDATION_COUNT. */
async function collectOffers(
  database: Database,
  userId: string,
  rankedCriteria: OfferCriteria[],
): Promise<OfferSummary[]> {
  const offersById = new Map<string, OfferSummary>();
  for (const criteria of rankedCriteria) {
    if (offersById.size >= RECOMMENDATION_COUNT) break;
    const offers = await selectOfferSummaries(database, userId, criteria)
      .where(({ not }) => not(buildHasApplied(userId)))
      .orderBy('createdAt', 'desc')
      .orderBy('id', 'desc')
      .limit(RECOMMENDATION_COUNT)
      .execute();
    for (const offer of offers) offersById.set(offer.id, offer);
  }
  return [...offersById.values()].slice(0, RECOMMENDATION_COUNT);
}

function findSharedPosition(database: Database, userId: string): Promise<Position | undefined> {
  return database
    .selectFrom('profiles')
    .select(['latitude', 'longitude'])
    .where('userId', '=', userId)
    .where('latitude', 'is not', null)
    .where('longitude', 'is not', null)
    .$narrowType<Position>()
    .executeTakeFirst();
}

/**
 * Offers in the user's radius: for their desired jobs, then their sectors, then any. `items` lie
 * around the position that the profile shares, if any; `nearbyCount` is the default search's.
 */
export async function listRecommendedOffers(
  { database, config }: Services,
  user: Pick<AuthenticatedUser, 'id'>,
): Promise<RecommendedOffers> {
  const [defaultArea, { desiredJobs, sectors, shareLocation }] = await Promise.all([
    getDefaultSearchArea(database, user.id),
    getProfile(database, user.id),
  ]);
  const usesPosition = shareLocation && config.featureFlags.near_me_search;
  const position = usesPosition ? await findSharedPosition(database, user.id) : undefined;
  const area = { ...defaultArea, origin: position ?? defaultArea.origin };
  const textQuery = desiredJobs
    .map((job) => buildTextQuery(extractSearchWords(job)))
    .filter(Boolean)
    .join(' | ');
  const rankedCriteria = [
    ...(textQuery ? [{ ...area, textQuery }] : []),
    ...(sectors.length > 0 ? [{ ...area, sectors }] : []),
    area,
  ];
  const [items, nearbyCount] = await Promise.all([
    collectOffers(database, user.id, rankedCriteria),
    countOffers(database, defaultArea),
  ]);
  return { items, nearbyCount, radiusKm: area.radiusKm };
}
