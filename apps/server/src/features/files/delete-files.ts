import { subDays } from 'date-fns/subDays';

import type { Transaction } from '../../database/create-database';
import { runInBatches } from '../../database/run-in-batches';
import { enqueueJob, type Job } from '../../jobs/job';

export const UNREFERENCED_RETENTION_DAYS = 7;
const BATCH_SIZE = 500;

export const deleteStoredContentJob: Job<{ storageKeys: string[] }> = {
  name: 'delete_stored_content',
  async runJob({ fileStorage }, { storageKeys }) {
    for (const storageKey of storageKeys) await fileStorage.deleteFile(storageKey);
  },
};

/** Deletes the rows now and the bytes after the commit. The ids can be uploaded again. */
export async function deleteFiles(transaction: Transaction, fileIds: string[]): Promise<void> {
  if (fileIds.length === 0) return;
  const files = await transaction
    .deleteFrom('files')
    .where('id', 'in', fileIds)
    .returning('storageKey')
    .execute();
  await transaction.deleteFrom('creationRequests').where('id', 'in', fileIds).execute();
  await enqueueJob(transaction, deleteStoredContentJob, {
    storageKeys: files.map(({ storageKey }) => storageKey),
  });
}

async function deleteUnreferencedBatch(
  transaction: Transaction,
  createdBefore: Date,
): Promise<number> {
  const files = await transaction
    .selectFrom('files')
    .leftJoin('fileReferences', 'fileReferences.fileId', 'files.id')
    .select('id')
    .where('fileReferences.fileId', 'is', null)
    .where('createdAt', '<', createdBefore.toISOString())
    .limit(BATCH_SIZE)
    .forUpdate('files')
    .skipLocked()
    .execute();
  await deleteFiles(
    transaction,
    files.map(({ id }) => id),
  );
  return files.length;
}

export const deleteUnreferencedFilesJob: Job = {
  name: 'delete_unreferenced_files',
  schedule: '20 2 * * *',
  async runJob({ database, clock }) {
    const createdBefore = subDays(clock.getCurrentTime(), UNREFERENCED_RETENTION_DAYS);
    await runInBatches(database, BATCH_SIZE, (transaction) =>
      deleteUnreferencedBatch(transaction, createdBefore),
    );
  },
};
