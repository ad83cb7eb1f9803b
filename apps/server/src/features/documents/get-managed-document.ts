import type { Selectable } from 'kysely';

import type { Database, Transaction } from '../../database/create-database';
import { NotFoundError } from '../../http/errors';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import { lockUser } from '../auth/staff-access';
import type { DocumentsTables } from './tables';

export type ManagedDocument = Selectable<DocumentsTables['documents']> & { timeZone: string };

/** Throws 404 unless the owner belongs to a branch of `staff`. */
export function getManagedDocument(
  database: Database,
  staff: AuthenticatedUser,
  documentId: string,
): Promise<ManagedDocument> {
  return database
    .selectFrom('documents')
    .innerJoin('branches', 'branches.id', 'documents.branchId')
    .selectAll('documents')
    .select('timeZone')
    .where('documents.id', '=', documentId)
    .where('branchId', 'in', staff.staffBranchIds)
    .executeTakeFirstOrThrow(() => new NotFoundError('Document', documentId));
}

/** Reads the version under its owner's lock, which also serializes new uploads. */
export async function lockManagedDocument(
  transaction: Transaction,
  staff: AuthenticatedUser,
  documentId: string,
): Promise<ManagedDocument> {
  const { userId } = await getManagedDocument(transaction, staff, documentId);
  await lockUser(transaction, userId);
  return getManagedDocument(transaction, staff, documentId);
}
