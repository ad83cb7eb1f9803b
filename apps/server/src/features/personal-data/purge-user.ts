import { USER_RECORD_TOPICS } from '@relais/contracts';
import { sql } from 'kysely';

import type { Transaction } from '../../database/create-database';
import { deleteUserJobs } from '../../jobs/job';
import { disconnectUser, publishUserChange } from '../../live-events/publish-change';
import { recordAuditEvent } from '../audit/record-audit-event';
import { deleteFiles } from '../files/delete-files';
import { deleteUserImportItems } from '../pay-document-imports/delete-pay-import';
import { USER_TABLE_RULES } from './user-tables';

/** A condition on `users`. Hours and advances cannot exist without an assignment. */
export const HAS_PAYROLL_RECORDS = sql<boolean>`(
  exists(select from assignments where user_id = users.id)
  or exists(select from pay_documents where user_id = users.id)
)`;

async function deleteUserRows(transaction: Transaction, userId: string): Promise<void> {
  // A staff message's creation request belongs to its sender, and holds a hash of its text.
  const messageIds = transaction.selectFrom('messages').select('id').where('userId', '=', userId);
  await transaction.deleteFrom('creationRequests').where('id', 'in', messageIds).execute();
  await transaction.deleteFrom('notifications').where('subjectUserId', '=', userId).execute();

  for (const [table, { purgedRows }] of Object.entries(USER_TABLE_RULES)) {
    if (!purgedRows) continue;
    await sql`delete from ${sql.table(table)} where user_id = ${userId} and (${purgedRows})`.execute(
      transaction,
    );
  }
}

/** Keeps pay documents, and a file that staff also sent to another person. */
async function deleteUserFiles(transaction: Transaction, userId: string): Promise<void> {
  const payFileIds = transaction
    .selectFrom('payDocuments')
    .select('fileId')
    .where('userId', '=', userId);
  const references = await transaction
    .deleteFrom('fileReferences')
    .where('userId', '=', userId)
    .where('fileId', 'not in', payFileIds)
    .returning('fileId')
    .execute();
  const releasedFileIds = references.map(({ fileId }) => fileId);
  const files = await transaction
    .selectFrom('files')
    .select('id')
    .where(sql<boolean>`(uploader_id = ${userId} or id = any(${releasedFileIds}))`)
    .where(sql<boolean>`not exists(select from file_references where file_id = files.id)`)
    .execute();
  await deleteFiles(
    transaction,
    files.map(({ id }) => id),
  );
}

/** Clears the columns of retained rows that payroll does not need. */
async function reduceRetainedRows(transaction: Transaction, userId: string): Promise<void> {
  await transaction
    .updateTable('advances')
    .set({ note: null })
    .where('userId', '=', userId)
    .execute();
  await transaction
    .updateTable('assignments')
    .set({ contactName: null, contactPhone: null, instructions: null })
    .where('userId', '=', userId)
    .execute();
  await transaction
    .updateTable('auditEvents')
    .set({ details: null })
    .where('subjectUserId', '=', userId)
    .execute();
}

async function reduceUserRow(
  transaction: Transaction,
  userId: string,
  purgedAt: Date,
): Promise<void> {
  const { hasPayrollRecords } = await transaction
    .selectFrom('users')
    .select(HAS_PAYROLL_RECORDS.as('hasPayrollRecords'))
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  await transaction
    .updateTable('users')
    .set({
      email: null,
      emailVerifiedAt: null,
      passwordHash: null,
      phone: null,
      postcode: null,
      communeCode: null,
      consentedAt: null,
      consentVersion: null,
      inactivityWarnedAt: null,
      purgedAt,
      ...(!hasPayrollRecords && { firstName: '', lastName: '', payrollNumber: null }),
    })
    .where('id', '=', userId)
    .execute();
}

/** The caller holds the user's row lock. `actorId` is null for a job. */
export async function purgeUser(
  transaction: Transaction,
  userId: string,
  actorId: string | null,
  currentTime: Date,
): Promise<void> {
  await deleteUserJobs(transaction, userId);
  await deleteUserRows(transaction, userId);
  await deleteUserFiles(transaction, userId);
  await deleteUserImportItems(transaction, userId);
  await reduceRetainedRows(transaction, userId);
  await reduceUserRow(transaction, userId, currentTime);
  await recordAuditEvent(transaction, {
    actorId,
    action: 'user.purged',
    subjectUserId: userId,
    createdAt: currentTime,
  });
  await disconnectUser(transaction, userId);
  await publishUserChange(transaction, userId, USER_RECORD_TOPICS);
}
