import type { Position } from '@relais/contracts';
import { sql } from 'kysely';

import type { Database } from '../../database/create-database';
import type { OfficialCommune } from './official-communes';
import { normalizeCommuneName } from './search-communes';

const BATCH_SIZE = 5000;

export type LocatedCommune = OfficialCommune & Position;

export function getMeanPosition(positions: Position[]): Position | undefined {
  if (positions.length === 0) return undefined;
  return {
    latitude: positions.reduce((sum, { latitude }) => sum + latitude, 0) / positions.length,
    longitude: positions.reduce((sum, { longitude }) => sum + longitude, 0) / positions.length,
  };
}

/** Inserts or updates communes in one transaction. */
export function saveCommunes(
  database: Database,
  communes: LocatedCommune[],
  onProgress?: (savedCount: number) => void,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    for (let startIndex = 0; startIndex < communes.length; startIndex += BATCH_SIZE) {
      const batch = communes.slice(startIndex, startIndex + BATCH_SIZE);
      await transaction
        .insertInto('communes')
        .values(
          batch.map((commune) => ({ ...commune, searchName: normalizeCommuneName(commune.name) })),
        )
        .onConflict((conflict) =>
          conflict.column('code').doUpdateSet((builder) => ({
            name: builder.ref('excluded.name'),
            searchName: builder.ref('excluded.searchName'),
            postcodes: builder.ref('excluded.postcodes'),
            aliasCodes: builder.ref('excluded.aliasCodes'),
            population: builder.ref('excluded.population'),
            latitude: builder.ref('excluded.latitude'),
            longitude: builder.ref('excluded.longitude'),
          })),
        )
        .execute();
      onProgress?.(startIndex + batch.length);
    }
    await sql`analyze communes`.execute(transaction);
  });
}
