import type { Commune, SearchAlert } from '@relais/contracts';
import type { AliasedRawBuilder, ExpressionBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import type { Database } from '../../database/create-database';
import type { Tables } from '../../database/tables';
import { NotFoundError } from '../../http/errors';
import { COMMUNE_COLUMNS } from '../communes/get-commune';

function selectCommune(
  builder: ExpressionBuilder<Tables, 'searchAlerts'>,
): AliasedRawBuilder<Commune, 'commune'> {
  return jsonObjectFrom(
    builder
      .selectFrom('communes')
      .select(COMMUNE_COLUMNS)
      .whereRef('code', '=', 'searchAlerts.communeCode'),
  )
    .$notNull()
    .as('commune');
}

export const SEARCH_ALERT_COLUMNS = [
  'searchAlerts.id',
  'keyword',
  'sectors',
  'contractTypes',
  'radiusKm',
  selectCommune,
] as const;

export function listSearchAlerts(database: Database, userId: string): Promise<SearchAlert[]> {
  return database
    .selectFrom('searchAlerts')
    .select(SEARCH_ALERT_COLUMNS)
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .execute();
}

export function getSearchAlert(
  database: Database,
  userId: string,
  alertId: string,
): Promise<SearchAlert> {
  return database
    .selectFrom('searchAlerts')
    .select(SEARCH_ALERT_COLUMNS)
    .where('id', '=', alertId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => new NotFoundError('SearchAlert', alertId));
}
