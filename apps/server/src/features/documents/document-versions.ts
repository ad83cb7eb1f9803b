import { addCalendarDays, type DocumentType, type DocumentVersion } from '@relais/contracts';
import { sql, type Expression, type ExpressionOrFactory, type SqlBool } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { Database } from '../../database/create-database';
import type { Tables } from '../../database/tables';
import { NotFoundError } from '../../http/errors';
import { getInstant } from '../../time-zones';
import { STORED_FILE_COLUMNS } from '../files/store-file';

/** Identifies a document across its versions. */
export interface DocumentKey {
  userId: string;
  type: DocumentType;
  label: string | null;
}

export function matchDocumentKey({ userId, type, label }: DocumentKey): Expression<SqlBool> {
  return sql`user_id = ${userId} and type = ${type} and lower(coalesce(label, '')) = lower(${label ?? ''})`;
}

/** True for a `documents` row whose owner has sent a newer version that awaits review. */
export const HAS_PENDING_REPLACEMENT = sql<boolean>`exists (
  select from documents replacements
  where replacements.user_id = documents.user_id
    and replacements.type = documents.type
    and replacements.label is not distinct from documents.label
    and replacements.status = 'pending'
)`;

export async function listDocumentVersions(
  database: Database,
  timeZone: string,
  filter: ExpressionOrFactory<Tables, 'documents', SqlBool>,
): Promise<(DocumentVersion & { isLatest: boolean; isLastApproved: boolean })[]> {
  const versions = await database
    .selectFrom('documents')
    .selectAll()
    .select((builder) =>
      jsonArrayFrom(
        builder
          .selectFrom('files')
          .select(STORED_FILE_COLUMNS)
          .where('files.id', '=', builder.fn.any('documents.fileIds'))
          .orderBy(sql`array_position(documents.file_ids, files.id)`),
      ).as('files'),
    )
    .where(filter)
    .orderBy('label')
    .execute();
  return versions.map((version) => ({
    ...version,
    expiryInstant:
      version.expiresAt &&
      getInstant(addCalendarDays(version.expiresAt, 1), '00:00', timeZone).toISOString(),
  }));
}

/** The caller has checked access. */
export async function getDocumentVersion(
  database: Database,
  timeZone: string,
  documentId: string,
): Promise<DocumentVersion> {
  const [version] = await listDocumentVersions(database, timeZone, (builder) =>
    builder('id', '=', documentId),
  );
  if (!version) throw new NotFoundError('Document', documentId);
  return version;
}
