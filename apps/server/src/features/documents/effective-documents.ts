import { REQUIRED_DOCUMENT_TYPES, type DocumentType } from '@relais/contracts';
import { sql, type Expression, type SqlBool } from 'kysely';

import type { Database } from '../../database/create-database';

/** Matches the `documents` rows that are effective on the ISO `date`. */
export function matchEffectiveDocuments(date: string): Expression<SqlBool> {
  return sql`(documents.is_last_approved and (documents.expires_at is null or documents.expires_at >= ${date}))`;
}

/** The required types with no effective version on the ISO `date`. */
export async function listMissingRequiredTypes(
  database: Database,
  userId: string,
  date: string,
): Promise<DocumentType[]> {
  const effectiveDocuments = await database
    .selectFrom('documents')
    .select('type')
    .where('userId', '=', userId)
    .where(matchEffectiveDocuments(date))
    .execute();
  return REQUIRED_DOCUMENT_TYPES.filter(
    (requiredType) => !effectiveDocuments.some(({ type }) => type === requiredType),
  );
}
