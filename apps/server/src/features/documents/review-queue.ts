import type { Page, StaffDocument, StaffDocumentSummary } from '@relais/contracts';
import { sql, type SelectQueryBuilder } from 'kysely';

import type { Database } from '../../database/create-database';
import { fetchPage } from '../../database/fetch-page';
import type { Tables } from '../../database/tables';
import type { Services } from '../../services';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import { selectPersonSummary } from '../people/select-person-summary';

function selectPendingDocuments(
  database: Database,
  staff: AuthenticatedUser,
): SelectQueryBuilder<Tables, 'documents', object> {
  return database
    .selectFrom('documents')
    .where('branchId', 'in', staff.staffBranchIds)
    .where('status', '=', 'pending');
}

function summarizeReviewQueue(
  database: Database,
  staff: AuthenticatedUser,
): Promise<{ pendingCount: number; oldestUploadedAt: string | null }> {
  return selectPendingDocuments(database, staff)
    .select(({ fn }) => [
      fn.countAll<number>().as('pendingCount'),
      fn.min<string | null>('uploadedAt').as('oldestUploadedAt'),
    ])
    .executeTakeFirstOrThrow();
}

export function getQueuePosition(
  database: Database,
  staff: AuthenticatedUser,
  { id, uploadedAt }: { id: string; uploadedAt: string },
): Promise<StaffDocument['queue']> {
  const isEarlier = sql<boolean>`(uploaded_at, id) < (${uploadedAt}, ${id})`;
  const isLater = sql<boolean>`(uploaded_at, id) > (${uploadedAt}, ${id})`;
  const pendingDocuments = selectPendingDocuments(database, staff);
  const firstId = pendingDocuments.select('id').limit(1);
  return pendingDocuments
    .select(({ fn }) => [
      fn.countAll<number>().as('pendingCount'),
      fn.countAll<number>().filterWhere(isEarlier).as('earlierCount'),
      firstId.where(isEarlier).orderBy('uploadedAt', 'desc').orderBy('id', 'desc').as('previousId'),
      firstId.where(isLater).orderBy('uploadedAt').orderBy('id').as('nextId'),
    ])
    .executeTakeFirstOrThrow();
}

export async function listStaffDocuments(
  { database }: Services,
  staff: AuthenticatedUser,
  { status = 'pending', cursor }: { status?: 'pending' | 'reviewed'; cursor?: string },
): Promise<Page<StaffDocumentSummary> & { pendingCount: number }> {
  const documents = database
    .selectFrom('documents')
    .select(['documents.id', 'type', 'label', 'status', 'uploadedAt', 'reviewedAt'])
    .select(selectPersonSummary('documents.userId').as('user'))
    .where('documents.branchId', 'in', staff.staffBranchIds);
  const page =
    status === 'pending'
      ? await fetchPage(documents.where('status', '=', 'pending'), {
          cursor,
          sortKeys: ['uploadedAt', 'documents.id'],
          direction: 'asc',
        })
      : await fetchPage(documents.where('reviewedAt', 'is not', null), {
          cursor,
          sortKeys: ['reviewedAt', 'documents.id'],
          direction: 'desc',
        });
  const { pendingCount } = await summarizeReviewQueue(database, staff);
  return { ...page, pendingCount };
}
