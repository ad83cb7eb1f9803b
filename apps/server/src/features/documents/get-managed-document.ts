import type { Selectable } from 'kysely';

import type { Database } from '../../database/create-database';
import { NotFoundError } from '../../http/errors';
import { lockRecordOwner, type DecisionContext } from '../audit/staff-decisions';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import type { ManagedUser } from '../auth/staff-access';
import type { DocumentsTables } from './tables';

export type ManagedDocument = Selectable<DocumentsTables['documents']> & { timeZone: string };
export type LockedDocument = ManagedDocument & { worker: ManagedUser };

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
  context: DecisionContext,
  documentId: string,
): Promise<LockedDocument> {
  const worker = await lockRecordOwner(context, 'documents', documentId);
  return { ...(await getManagedDocument(context.transaction, context.staff, documentId)), worker };
}
