import { normalizeSearchText, type Commune } from '@relais/contracts';
import { sql } from 'kysely';

import type { Database } from '../../database/create-database';
import { COMMUNE_COLUMNS } from './get-commune';

const MAX_NAME_MATCH_COUNT = 20;

/** `St-Étienne` and `SAINT ETIENNE` both give `saint etienne`. */
export function normalizeCommuneName(name: string): string {
  return normalizeSearchText(name).replace(/\bst(e?) /g, 'saint$1 ');
}

/** Returns every commune of a postcode, or the best matches of a name. */
export async function searchCommunes(database: Database, query: string): Promise<Commune[]> {
  const communesQuery = database.selectFrom('communes').select(COMMUNE_COLUMNS);
  const postcode = /\b\d{2}\s?\d{3}\b/.exec(query)?.[0].replace(/\s/, '');
  if (postcode)
    return communesQuery
      .where('postcodes', '@>', sql.val([postcode]))
      .orderBy('population', 'desc')
      .execute();

  // "Lyon 3e" and "Paris 15" name an arrondissement of the commune.
  const searchName = normalizeCommuneName(query).replace(/ \d.*$/, '');
  if (!searchName) return [];
  return communesQuery
    .where((builder) =>
      builder('searchName', 'like', `${searchName}%`).or('searchName', 'like', `% ${searchName}%`),
    )
    .orderBy((builder) => builder('searchName', '=', searchName), 'desc')
    .orderBy('population', 'desc')
    .limit(MAX_NAME_MATCH_COUNT)
    .execute();
}
