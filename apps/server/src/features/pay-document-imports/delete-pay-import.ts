import { sql, type RawBuilder } from 'kysely';

import type { Transaction } from '../../database/create-database';
import type { DecisionContext } from '../audit/staff-decisions';
import { deleteFiles } from '../files/delete-files';
import { lockOwnPayImport } from './import-rows';

/** Deletes items with their files, and returns their count. */
async function deleteMatchingItems(
  transaction: Transaction,
  condition: RawBuilder<boolean>,
): Promise<number> {
  const items = await transaction
    .deleteFrom('payImportItems')
    .where(condition)
    .returning('fileId')
    .execute();
  await deleteFiles(
    transaction,
    items.flatMap(({ fileId }) => fileId ?? []),
  );
  return items.length;
}

export function deleteImportItems(transaction: Transaction, importId: string): Promise<number> {
  return deleteMatchingItems(transaction, sql`import_id = ${importId}`);
}

/** Deletes the unpublished pages that are assigned to a user or that hold their data. */
export function deleteUserImportItems(transaction: Transaction, userId: string): Promise<number> {
  return deleteMatchingItems(
    transaction,
    sql`(user_id = ${userId} or mentioned_user_ids @> array[${userId}::uuid])`,
  );
}

export async function deleteSources(transaction: Transaction, importId: string): Promise<void> {
  const sources = await transaction
    .selectFrom('payImportSources')
    .select('fileId')
    .where('importId', '=', importId)
    .execute();
  await deleteFiles(
    transaction,
    sources.map(({ fileId }) => fileId),
  );
}

/** Returns the count of unpublished items that the import held. */
export async function deleteLockedImport(
  transaction: Transaction,
  importId: string,
): Promise<number> {
  const itemCount = await deleteImportItems(transaction, importId);
  await deleteSources(transaction, importId);
  await transaction.deleteFrom('payImports').where('id', '=', importId).execute();
  return itemCount;
}

export async function deletePayImport(
  { transaction, staff }: DecisionContext,
  importId: string,
): Promise<void> {
  await lockOwnPayImport(transaction, staff.id, importId);
  await deleteLockedImport(transaction, importId);
}
