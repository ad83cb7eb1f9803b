import type { CreateTimeEntryRequest, TimeEntry } from '@relais/contracts';

import { claimRequestId } from '../../database/idempotency';
import { getLocalDate } from '../../time-zones';
import { lockManagedAssignment } from '../assignments/change-assignment';
import type { DecisionContext } from '../audit/staff-decisions';
import { recordTimeEntryDecision } from './record-time-entry-decision';
import { buildTimeEntryRow, resolveShift } from './time-entry-checks';
import { assertShiftAllowed, getTimeEntry } from './time-entry-rows';

export async function createStaffTimeEntry(
  context: DecisionContext,
  request: CreateTimeEntryRequest,
): Promise<TimeEntry> {
  const { transaction, staff, currentTime: createdAt } = context;
  const { id, assignmentId, workDate } = request;
  const claim = await claimRequestId(transaction, staff.id, 'TimeEntry', request);
  const { worker, ...assignment } = await lockManagedAssignment(context, assignmentId);
  if (claim === 'new') {
    const shift = resolveShift(workDate, request, worker.timeZone);
    const today = getLocalDate(createdAt, worker.timeZone);
    await assertShiftAllowed(transaction, shift, { timeEntryId: id, assignment, today });
    await transaction
      .insertInto('timeEntries')
      .values(buildTimeEntryRow(assignment, shift, { id, status: 'approved', createdAt }))
      .execute();
    await recordTimeEntryDecision(context, worker, [request], 'entered');
  }
  return getTimeEntry(transaction, worker.id, id);
}
