import {
  getAssignmentStatus,
  type AssignmentDetails,
  type ExtendAssignmentRequest,
} from '@relais/contracts';
import type { Updateable } from 'kysely';

import { ConflictError } from '../../http/errors';
import { getLocalDate } from '../../time-zones';
import { lockRecordOwner, type DecisionContext } from '../audit/staff-decisions';
import type { ManagedUser } from '../auth/staff-access';
import { assertNotPurged } from '../people/assert-not-purged';
import {
  assertDocumentWarningConfirmed,
  assertNoDeletion,
  assertValidPeriod,
} from './assignment-checks';
import { buildPreviousRates } from './assignment-rates';
import { buildDetailColumns } from './assignment-rows';
import { lockOwnAssignment } from './get-assignment';
import { recordAssignmentChange, type AssignmentChange } from './record-assignment-change';
import type { AssignmentRow, AssignmentsTables } from './tables';

type LockedAssignment = AssignmentRow & { worker: ManagedUser };

/** Throws 404 outside the staff member's branches, and 409 for a cancelled assignment. */
export async function lockManagedAssignment(
  context: DecisionContext,
  assignmentId: string,
): Promise<LockedAssignment> {
  const worker = await lockRecordOwner(context, 'assignments', assignmentId);
  const assignment = await lockOwnAssignment(context.transaction, worker.id, assignmentId);
  if (assignment.cancelledAt)
    throw new ConflictError('assignment_cancelled', `Assignment ${assignmentId} is cancelled`);
  return { ...assignment, worker };
}

async function saveChange(
  context: DecisionContext,
  { id, worker }: LockedAssignment,
  change: AssignmentChange,
  columns: Updateable<AssignmentsTables['assignments']>,
): Promise<void> {
  assertNotPurged(worker);
  const assignment = await context.transaction
    .updateTable('assignments')
    .set(columns)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await recordAssignmentChange(context, worker, assignment, change);
}

export async function updateAssignment(
  context: DecisionContext,
  assignmentId: string,
  details: AssignmentDetails,
): Promise<void> {
  const assignment = await lockManagedAssignment(context, assignmentId);
  assertNoDeletion(assignment.worker);
  const today = getLocalDate(context.currentTime, assignment.worker.timeZone);
  const previousRates = await buildPreviousRates(
    context.transaction,
    assignment,
    details.hourlyRateCents,
    today,
  );
  await saveChange(context, assignment, 'updated', {
    ...buildDetailColumns(details),
    previousRates: JSON.stringify(previousRates),
  });
}

/** Throws unless the assignment can be extended to `endDate`, documents aside. */
export async function lockExtendableAssignment(
  context: DecisionContext,
  assignmentId: string,
  endDate: string,
): Promise<LockedAssignment> {
  const assignment = await lockManagedAssignment(context, assignmentId);
  assertNoDeletion(assignment.worker);
  if (endDate <= assignment.endDate) {
    throw new ConflictError(
      'assignment_end_not_later',
      `endDate ${endDate} is not after the current endDate ${assignment.endDate}`,
    );
  }
  assertValidPeriod({ startDate: assignment.startDate, endDate });
  return assignment;
}

export async function extendAssignment(
  context: DecisionContext,
  assignmentId: string,
  request: ExtendAssignmentRequest,
): Promise<void> {
  const { endDate } = request;
  const assignment = await lockExtendableAssignment(context, assignmentId, endDate);
  await assertDocumentWarningConfirmed(context.transaction, assignment.userId, request);
  await saveChange(context, assignment, 'extended', { endDate });
}

export async function endAssignmentEarly(
  context: DecisionContext,
  assignmentId: string,
  endDate: string,
): Promise<void> {
  const assignment = await lockManagedAssignment(context, assignmentId);
  if (endDate >= assignment.endDate) {
    throw new ConflictError(
      'assignment_end_not_earlier',
      `endDate ${endDate} is not before the current endDate ${assignment.endDate}`,
    );
  }
  assertValidPeriod({ startDate: assignment.startDate, endDate });
  const laterEntry = await context.transaction
    .selectFrom('timeEntries')
    .select('workDate')
    .where('assignmentId', '=', assignmentId)
    .where('workDate', '>', endDate)
    .where('status', '!=', 'rejected')
    .limit(1)
    .executeTakeFirst();
  if (laterEntry) {
    throw new ConflictError(
      'assignment_has_later_hours',
      `A time entry has workDate ${laterEntry.workDate}, after endDate ${endDate}`,
    );
  }
  await saveChange(context, assignment, 'shortened', { endDate });
}

export async function cancelAssignment(
  context: DecisionContext,
  assignmentId: string,
): Promise<void> {
  const assignment = await lockManagedAssignment(context, assignmentId);
  const today = getLocalDate(context.currentTime, assignment.worker.timeZone);
  if (getAssignmentStatus(assignment, today) !== 'planned') {
    throw new ConflictError(
      'assignment_already_started',
      `Assignment ${assignmentId} started on ${assignment.startDate}`,
    );
  }
  await saveChange(context, assignment, 'cancelled', { cancelledAt: context.currentTime });
}
