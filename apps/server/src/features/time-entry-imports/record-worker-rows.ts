import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { splitIntoBatches } from '../../collections';
import { recordDecision, type DecisionContext } from '../audit/staff-decisions';
import type { ManagedUser } from '../auth/staff-access';
import { buildTimeEntryNotification } from '../time-entries/record-time-entry-decision';
import { buildTimeEntryRow } from '../time-entries/time-entry-checks';
import type { CheckedRow } from './check-worker-rows';

/** Writes one worker's rows, with one audit event and one notification for them all. */
export async function recordWorkerRows(
  context: DecisionContext,
  importId: string,
  worker: ManagedUser,
  rows: CheckedRow[],
): Promise<void> {
  const { transaction, currentTime: createdAt } = context;
  const creations = rows.filter((row) => row.outcome === 'creation');
  const approvals = rows.filter((row) => row.outcome === 'approval');
  const shifts = [...creations, ...approvals].map(({ shift }) => shift);
  if (shifts.length === 0) return;

  for (const batch of splitIntoBatches(creations)) {
    await transaction
      .insertInto('timeEntries')
      .values(
        batch.map(({ assignment, shift }) =>
          buildTimeEntryRow(assignment, shift, { id: randomUUID(), status: 'approved', createdAt }),
        ),
      )
      .execute();
  }
  for (const timeEntryIds of splitIntoBatches(approvals.map(({ timeEntryId }) => timeEntryId))) {
    await transaction
      .updateTable('timeEntries')
      .set({ status: 'approved', version: sql`version + 1` })
      .where('id', 'in', timeEntryIds)
      .execute();
  }
  await recordDecision(context, worker, {
    action: 'time_entry.imported',
    resourceIds: [importId],
    details: { creationCount: creations.length, approvalCount: approvals.length },
    topics: ['time_entries'],
    notification: buildTimeEntryNotification(shifts, creations.length > 0 ? 'entered' : 'approved'),
  });
}
