import {
  pickShift,
  type CorrectTimeEntryRequest,
  type RejectTimeEntryRequest,
} from '@relais/contracts';

import { getLocalDate } from '../../time-zones';
import { lockOwnAssignment } from '../assignments/get-assignment';
import { lockRecordOwner, type DecisionContext } from '../audit/staff-decisions';
import type { ManagedUser } from '../auth/staff-access';
import { assertNotPurged } from '../people/assert-not-purged';
import { recordTimeEntryDecision } from './record-time-entry-decision';
import type { TimeEntryRow } from './tables';
import { resolveShift } from './time-entry-checks';
import { assertShiftAllowed, createAlreadyDecidedError, getTimeEntry } from './time-entry-rows';

async function lockTimeEntry(
  context: DecisionContext,
  timeEntryId: string,
  expectedVersion: number,
): Promise<{ worker: ManagedUser; timeEntry: TimeEntryRow }> {
  const worker = await lockRecordOwner(context, 'timeEntries', timeEntryId);
  const timeEntry = await getTimeEntry(context.transaction, worker.id, timeEntryId);
  if (timeEntry.version !== expectedVersion) throw createAlreadyDecidedError(timeEntry);
  // After a purge, staff can only settle the entries that await a decision.
  if (timeEntry.status !== 'submitted') assertNotPurged(worker);
  return { worker, timeEntry };
}

export async function correctTimeEntry(
  context: DecisionContext,
  timeEntryId: string,
  { version, reason, ...correctedShift }: CorrectTimeEntryRequest,
): Promise<void> {
  const { transaction, currentTime } = context;
  const { worker, timeEntry } = await lockTimeEntry(context, timeEntryId, version);
  const assignment = await lockOwnAssignment(transaction, worker.id, timeEntry.assignmentId);
  const shift = resolveShift(timeEntry.workDate, correctedShift, worker.timeZone);
  const today = getLocalDate(currentTime, worker.timeZone);
  await assertShiftAllowed(transaction, shift, { timeEntryId, assignment, today });

  const originalShift = JSON.stringify(timeEntry.originalShift ?? pickShift(timeEntry));
  await transaction
    .updateTable('timeEntries')
    .set({ ...shift, originalShift, reason, status: 'approved', version: version + 1 })
    .where('id', '=', timeEntryId)
    .execute();
  await recordTimeEntryDecision(context, worker, [timeEntry], 'corrected');
}

export async function rejectTimeEntry(
  context: DecisionContext,
  timeEntryId: string,
  { version, reason }: RejectTimeEntryRequest,
): Promise<void> {
  const { worker, timeEntry } = await lockTimeEntry(context, timeEntryId, version);
  await context.transaction
    .updateTable('timeEntries')
    .set({ reason, status: 'rejected', version: version + 1 })
    .where('id', '=', timeEntryId)
    .execute();
  await recordTimeEntryDecision(context, worker, [timeEntry], 'rejected');
}
