import { getDistanceKm, type BranchSummary } from '@relais/contracts';

import type { Database } from '../../database/create-database';
import { searchCommunes } from '../communes/search-communes';

/** Sorted by distance to `postcode` when it is known, by name otherwise. */
export async function listBranches(
  database: Database,
  postcode?: string,
): Promise<BranchSummary[]> {
  const branches = await database
    .selectFrom('branches')
    .innerJoin('communes', 'communes.code', 'branches.communeCode')
    .select(['id', 'branches.name', 'address', 'communes.name as city', 'latitude', 'longitude'])
    .orderBy('branches.name')
    .execute();
  const [origin] = postcode ? await searchCommunes(database, postcode) : [];
  return origin
    ? branches.toSorted((left, right) => getDistanceKm(origin, left) - getDistanceKm(origin, right))
    : branches;
}
