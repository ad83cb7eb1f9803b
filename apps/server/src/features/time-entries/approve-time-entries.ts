import { sql } from 'kysely';

import { NotFoundError } from '../../http/errors';
import type { DecisionContext } from '../audit/staff-decisions';
import { getManagedUser, lockUser } from '../auth/staff-access';
import { recordTimeEntryDecision } from './record-time-entry-decision';
import type { TimeEntryRow } from './tables';
import { createAlreadyDecidedError } from './time-entry-rows';

function assertAllFound(timeEntryIds: string[], rows: Pick<TimeEntryRow, 'id'>[]): void {
  const foundIds = new Set(rows.map(({ id }) => id));
  const missingId = timeEntryIds.find((id) => !foundIds.has(id));
  if (missingId) throw new NotFoundError('TimeEntry', missingId);
}

/** Approves submitted entries of one worker. `timeEntryIds` is not empty. */
export async function approveWorkerEntries(
  context: DecisionContext,
  userId: string,
  timeEntryIds: string[],
): Promise<void> {
  const { transaction, staff } = context;
  await lockUser(transaction, userId);
  const worker = await getManagedUser(transaction, staff, userId);
  const timeEntries = await transaction
    .selectFrom('timeEntries')
    .selectAll()
    .where('id', 'in', timeEntryIds)
    .where('userId', '=', userId)
    .execute();
  assertAllFound(timeEntryIds, timeEntries);
  const decidedEntry = timeEntries.find(({ status }) => status !== 'submitted');
  if (decidedEntry) throw createAlreadyDecidedError(decidedEntry);

  await transaction
    .updateTable('timeEntries')
    .set({ status: 'approved', version: sql`version + 1` })
    .where('id', 'in', timeEntryIds)
    .execute();
  await recordTimeEntryDecision(context, worker, timeEntries, 'approved');
}

export async function approveTimeEntries(
  context: DecisionContext,
  timeEntryIds: string[],
): Promise<void> {
  const rows = await context.transaction
    .selectFrom('timeEntries')
    .select(['id', 'userId'])
    .where('id', 'in', timeEntryIds)
    .where('branchId', 'in', context.staff.staffBranchIds)
    // Locking workers in id order prevents a deadlock between two bulk approvals.
    .orderBy('userId')
    .execute();
  assertAllFound(timeEntryIds, rows);
  for (const userId of new Set(rows.map((row) => row.userId))) {
    const workerEntryIds = rows.filter((row) => row.userId === userId).map(({ id }) => id);
    await approveWorkerEntries(context, userId, workerEntryIds);
  }
}
