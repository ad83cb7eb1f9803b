import type { Database, Transaction } from './create-database';

/** Calls `processBatch`, one transaction a call, until it returns a row count below `batchSize`. */
export async function runInBatches(
  database: Database,
  batchSize: number,
  processBatch: (transaction: Transaction) => Promise<number>,
): Promise<void> {
  let rowCount: number;
  do {
    rowCount = await database.transaction().execute(processBatch);
  } while (rowCount === batchSize);
}
