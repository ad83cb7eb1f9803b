import { DEFAULT_RADIUS_KM, type Profile } from '@relais/contracts';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import type { Database } from '../../database/create-database';
import { COMMUNE_COLUMNS } from '../communes/get-commune';

/** Omits the stored position, so staff routes can return the result too. */
export async function getProfile(database: Database, userId: string): Promise<Profile> {
  const row = await database
    .selectFrom('users')
    .leftJoin('profiles', 'profiles.userId', 'users.id')
    .select((builder) => [
      'desiredJobs',
      'sectors',
      'radiusKm',
      'availableFrom',
      'shareLocation',
      jsonObjectFrom(
        builder
          .selectFrom('communes')
          .select(COMMUNE_COLUMNS)
          .whereRef('code', '=', 'users.communeCode'),
      ).as('commune'),
    ])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
  return {
    ...row,
    desiredJobs: row.desiredJobs ?? [],
    sectors: row.sectors ?? [],
    radiusKm: row.radiusKm ?? DEFAULT_RADIUS_KM,
    shareLocation: row.shareLocation ?? false,
    isCompleted: row.radiusKm !== null,
  };
}
