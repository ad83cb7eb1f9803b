import { getDistanceKm, type Commune } from '@relais/contracts';

import type { Database } from '../../../database/create-database';
import { OperatorError } from '../../../operator-error';
import { listBranches } from '../../branches/list-branches';
import { COMMUNE_COLUMNS } from '../../communes/get-commune';
import { rejectOffer } from './parse-france-travail-offer';

export type OfferLocator = (communeCode: string) => { commune: Commune; branchId: string };

/** The locator also accepts the code of an arrondissement or a former commune. */
export async function createOfferLocator(database: Database): Promise<OfferLocator> {
  const branches = await listBranches(database);
  if (branches.length === 0)
    throw new OperatorError(
      'The database has no branch to give the offers to; run create-branch first',
    );

  const communes = await database
    .selectFrom('communes')
    .select([...COMMUNE_COLUMNS, 'aliasCodes'])
    .execute();
  const communesByCode = new Map([
    ...communes.flatMap((commune) => commune.aliasCodes.map((code) => [code, commune] as const)),
    ...communes.map((commune) => [commune.code, commune] as const),
  ]);

  return (communeCode) => {
    const commune =
      communesByCode.get(communeCode) ??
      rejectOffer(`lieuTravail.commune ${communeCode} matches no commune`);
    const nearestBranch = branches
      .map((branch) => ({ id: branch.id, distanceKm: getDistanceKm(commune, branch) }))
      .reduce((nearest, branch) => (branch.distanceKm < nearest.distanceKm ? branch : nearest));
    return { commune, branchId: nearestBranch.id };
  };
}
