import type { Page, PayDocument, PayDocumentKind, StaffPayDocument } from '@relais/contracts';
import type { SelectQueryBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import type { Database } from '../../database/create-database';
import { fetchPage } from '../../database/fetch-page';
import type { Tables } from '../../database/tables';
import { NotFoundError } from '../../http/errors';
import type { Services } from '../../services';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import { STORED_FILE_COLUMNS } from '../files/store-file';
import { selectPersonSummary } from '../people/select-person-summary';

export const CERTIFIED_ASSIGNMENT_COLUMNS = [
  'assignments.id',
  'jobTitle',
  'clientName',
  'startDate',
  'endDate',
] as const;

type PayDocumentsQuery = SelectQueryBuilder<Tables, 'payDocuments', StaffPayDocument>;

export function selectPayDocuments(database: Database): PayDocumentsQuery {
  return database.selectFrom('payDocuments').select((builder) => [
    'id',
    'kind',
    'period',
    'netPayCents',
    'paidMinutes',
    'publishedAt',
    'revokedAt',
    jsonObjectFrom(
      builder.selectFrom('files').select(STORED_FILE_COLUMNS).whereRef('files.id', '=', 'fileId'),
    )
      .$notNull()
      .as('file'),
    selectPersonSummary('payDocuments.userId').as('user'),
    jsonObjectFrom(
      builder
        .selectFrom('assignments')
        .select(CERTIFIED_ASSIGNMENT_COLUMNS)
        .whereRef('assignments.id', '=', 'assignmentId'),
    ).as('assignment'),
  ]);
}

function selectOwnPayDocuments(database: Database, userId: string): PayDocumentsQuery {
  return selectPayDocuments(database).where('userId', '=', userId).where('revokedAt', 'is', null);
}

export function getPayDocument(
  { database }: Services,
  userId: string,
  payDocumentId: string,
): Promise<PayDocument> {
  return selectOwnPayDocuments(database, userId)
    .where('id', '=', payDocumentId)
    .executeTakeFirstOrThrow(() => new NotFoundError('PayDocument', payDocumentId));
}

export function listPayDocuments(
  { database }: Services,
  userId: string,
  { kind, cursor }: { kind?: PayDocumentKind; cursor?: string },
): Promise<Page<PayDocument>> {
  const query = selectOwnPayDocuments(database, userId);
  return fetchPage(kind ? query.where('kind', '=', kind) : query, {
    cursor,
    sortKeys: ['period', 'publishedAt', 'id'],
    direction: 'desc',
  });
}

export function listStaffPayDocuments(
  { database }: Services,
  staff: AuthenticatedUser,
  { userId, cursor }: { userId?: string; cursor?: string },
): Promise<Page<StaffPayDocument>> {
  const query = selectPayDocuments(database).where('branchId', 'in', staff.staffBranchIds);
  return fetchPage(userId ? query.where('userId', '=', userId) : query, {
    cursor,
    sortKeys: ['publishedAt', 'id'],
    direction: 'desc',
  });
}
