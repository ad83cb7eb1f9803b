import { formatDate } from '@relais/contracts';
import { sql, type RawBuilder } from 'kysely';

import type { Transaction } from '../../database/create-database';
import type { Job } from '../../jobs/job';
import type { DecisionContext } from '../assignments/worker-records';
import { deleteFiles } from '../files/delete-files';
import { notifyUser, type NotificationContent } from '../notifications/notify-user';
import { lockOwnPayImport, selectPayImport } from './import-rows';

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
async function deleteLockedImport(transaction: Transaction, importId: string): Promise<number> {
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

function createExpiryNotification(period: string): NotificationContent {
  return {
    type: 'pay_import_expired',
    category: 'pay',
    path: '/staff/pay',
    texts: {
      fr: {
        title: 'Import de paie expiré',
        body: `Les pages non publiées (${formatDate('fr', period, 'monthYear')}) ont été supprimées. Importez-les à nouveau si besoin.`,
      },
      en: {
        title: 'Pay import expired',
        body: `The unpublished pages (${formatDate('en', period, 'monthYear')}) were deleted. Import them again if needed.`,
      },
    },
  };
}

export const deleteExpiredPayImportsJob: Job = {
  name: 'delete_expired_pay_imports',
  schedule: '0 2 * * *',
  async runJob({ database, clock }) {
    const currentTime = clock.getCurrentTime();
    const expiredImports = await database
      .selectFrom('payImports')
      .select(['id', 'staffId', 'period'])
      .where('expiresAt', '<=', currentTime.toISOString())
      .execute();
    for (const { id, staffId, period } of expiredImports) {
      await database.transaction().execute(async (transaction) => {
        await selectPayImport(transaction, id).forUpdate().execute();
        const itemCount = await deleteLockedImport(transaction, id);
        if (itemCount > 0)
          await notifyUser(transaction, staffId, createExpiryNotification(period), currentTime);
      });
    }
  },
};
