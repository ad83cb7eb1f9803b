import type { MapLocation, OfferMap, OfferSearch } from '@relais/contracts';
import { sql } from 'kysely';

import type { Database } from '../../database/create-database';
import type { Services } from '../../services';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import { assertFeatureEnabled } from '../config/assert-feature-enabled';
import { resolveOfferSearch } from '../offers/search-offers';
import {
  buildDistanceKm,
  filterOffers,
  type OfferCriteria,
} from '../offers/search/search-statement';

function listCommuneLocations(database: Database, criteria: OfferCriteria): Promise<MapLocation[]> {
  const offerCounts = filterOffers(database, criteria)
    .select(({ fn }) => ['communeCode', fn.countAll<number>().as('offerCount')])
    .groupBy('communeCode');
  return database
    .selectFrom(offerCounts.as('offerCounts'))
    .innerJoin('communes', 'communes.code', 'offerCounts.communeCode')
    .select([
      sql.lit('commune' as const).as('kind'),
      'code as id',
      'name',
      'latitude',
      'longitude',
      'offerCount',
    ])
    .select(sql<number>`round(${buildDistanceKm(criteria.origin)})`.as('distanceKm'))
    .orderBy('offerCount', 'desc')
    .orderBy('distanceKm')
    .orderBy('code')
    .execute();
}

function listBranchLocations(
  database: Database,
  { origin, radiusKm }: OfferCriteria,
  ownBranchId: string,
): Promise<MapLocation[]> {
  const distanceKm = buildDistanceKm(origin);
  return database
    .selectFrom('branches')
    .innerJoin('communes', 'communes.code', 'branches.communeCode')
    .select([sql.lit('branch' as const).as('kind'), 'id', 'branches.name', 'latitude', 'longitude'])
    .select([sql.lit(0).as('offerCount'), sql<number>`round(${distanceKm})`.as('distanceKm')])
    .where((builder) => builder(distanceKm, '<=', radiusKm).or('id', '=', ownBranchId))
    .orderBy('distanceKm')
    .orderBy('branches.name')
    .execute();
}

export async function getOfferMap(
  services: Services,
  user: AuthenticatedUser,
  search: OfferSearch,
): Promise<OfferMap> {
  assertFeatureEnabled(services.config, 'map_view');
  const { criteria, city } = await resolveOfferSearch(services, user.id, search);
  const [communes, branches] = await Promise.all([
    listCommuneLocations(services.database, criteria),
    listBranchLocations(services.database, criteria, user.branchId),
  ]);
  return { origin: criteria.origin, radiusKm: criteria.radiusKm, city, communes, branches };
}
