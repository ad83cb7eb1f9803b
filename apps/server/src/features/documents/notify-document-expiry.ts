import { addCalendarDays, getNextReminderDate } from '@relais/contracts';
import { sql, type NotNull } from 'kysely';

import type { Transaction } from '../../database/create-database';
import { runInBatches } from '../../database/run-in-batches';
import type { Job } from '../../jobs/job';
import { getLocalDate } from '../../time-zones';
import { notifyUser } from '../notifications/notify-user';
import { buildExpiryNotification } from './document-notifications';
import { HAS_PENDING_REPLACEMENT } from './document-versions';

const BATCH_SIZE = 200;

async function notifyDueBatch(transaction: Transaction, currentTime: Date): Promise<number> {
  const localDate = sql<string>`(${currentTime}::timestamptz at time zone branches.time_zone)::date`;
  const documents = await transaction
    .selectFrom('documents')
    .innerJoin('branches', 'branches.id', 'documents.branchId')
    .select(['documents.id', 'userId', 'type', 'label', 'expiresAt'])
    .select([localDate.as('today'), HAS_PENDING_REPLACEMENT.as('isReplaced')])
    // No local date is later than tomorrow in UTC; this bound lets the index limit the scan.
    .where('nextReminderDate', '<=', addCalendarDays(getLocalDate(currentTime, 'UTC'), 1))
    .where('nextReminderDate', '<=', localDate)
    .limit(BATCH_SIZE)
    .forUpdate('documents')
    .skipLocked()
    .$narrowType<{ expiresAt: NotNull }>()
    .execute();

  for (const document of documents) {
    const { id, userId, type, expiresAt, today, isReplaced } = document;
    await transaction
      .updateTable('documents')
      .set({ nextReminderDate: getNextReminderDate(type, expiresAt, today) })
      .where('id', '=', id)
      .execute();
    if (isReplaced) continue;
    await notifyUser(
      transaction,
      userId,
      buildExpiryNotification(document, expiresAt, today),
      currentTime,
    );
  }
  return documents.length;
}

export const notifyDocumentExpiryJob: Job = {
  name: 'notify_document_expiry',
  schedule: '0 11 * * *',
  async runJob({ database, clock }) {
    await runInBatches(database, BATCH_SIZE, (transaction) =>
      notifyDueBatch(transaction, clock.getCurrentTime()),
    );
  },
};
