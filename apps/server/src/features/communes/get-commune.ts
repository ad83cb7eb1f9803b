import type { Commune } from '@relais/contracts';
import { sql } from 'kysely';

import type { Database } from '../../database/create-database';
import { InvalidFieldError } from '../../http/errors';

export const COMMUNE_COLUMNS = [
  'communes.code',
  'communes.name',
  'communes.departmentCode',
  'communes.latitude',
  'communes.longitude',
] as const;

/** Throws 422 on the request field `communeCode` when the code is unknown. */
export function getCommune(database: Database, communeCode: string): Promise<Commune> {
  return database
    .selectFrom('communes')
    .select(COMMUNE_COLUMNS)
    .where('code', '=', communeCode)
    .executeTakeFirstOrThrow(
      () =>
        new InvalidFieldError(
          { path: 'communeCode', code: 'unknown_commune' },
          `communeCode ${communeCode} matches no commune`,
        ),
    );
}

/** The code of the postcode's only commune; null if it has several; 422 if it has none. */
export async function resolvePostcode(
  database: Database,
  postcode: string,
): Promise<string | null> {
  const [commune, ...otherCommunes] = await database
    .selectFrom('communes')
    .select('code')
    .where('postcodes', '@>', sql.val([postcode]))
    .execute();
  if (!commune) {
    throw new InvalidFieldError(
      { path: 'postcode', code: 'unknown_postcode' },
      `postcode ${postcode} matches no commune`,
    );
  }
  return otherCommunes.length === 0 ? commune.code : null;
}
