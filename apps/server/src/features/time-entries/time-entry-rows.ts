import { addCalendarDays, getWeekStart } from '@relais/contracts';
import { sql, type Expression } from 'kysely';

import type { Database } from '../../database/create-database';
import { ConflictError, NotFoundError, UnprocessableError } from '../../http/errors';
import type { AssignmentRow } from '../assignments/tables';
import type { TimeEntryRow } from './tables';
import { findShiftViolation, type ResolvedShift } from './time-entry-checks';

export interface WorkerWeek {
  userId: string;
  weekStart: string;
}

/** A SQL condition: the row belongs to one of `weeks`. */
export function matchWorkerWeeks(weeks: WorkerWeek[]): Expression<boolean> {
  const userIds = weeks.map(({ userId }) => userId);
  const weekStarts = weeks.map(({ weekStart }) => weekStart);
  return sql`(user_id, week_start) in (select * from unnest(${userIds}::uuid[], ${weekStarts}::date[]))`;
}

export function filterWorkerWeek<Row extends WorkerWeek>(rows: Row[], week: WorkerWeek): Row[] {
  return rows.filter((row) => row.userId === week.userId && row.weekStart === week.weekStart);
}

export function listWeekEntries(database: Database, weeks: WorkerWeek[]): Promise<TimeEntryRow[]> {
  return database
    .selectFrom('timeEntries')
    .selectAll()
    .where(matchWorkerWeeks(weeks))
    .orderBy('startsAt')
    .orderBy('createdAt')
    .execute();
}

export function getTimeEntry(
  database: Database,
  userId: string,
  timeEntryId: string,
): Promise<TimeEntryRow> {
  return database
    .selectFrom('timeEntries')
    .selectAll()
    .where('id', '=', timeEntryId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => new NotFoundError('TimeEntry', timeEntryId));
}

export function createAlreadyDecidedError({ id, status, version }: TimeEntryRow): ConflictError {
  return new ConflictError(
    'time_entry_already_decided',
    `TimeEntry ${id} already has status ${status}, at version ${version}`,
    { context: status },
  );
}

/** Checks the shift of entry `timeEntryId` against the worker's other entries. Needs the user lock. */
export async function assertShiftAllowed(
  database: Database,
  shift: ResolvedShift,
  {
    timeEntryId,
    assignment,
    today,
  }: { timeEntryId: string; assignment: AssignmentRow; today: string },
): Promise<void> {
  const adjacentWeeks = [-1, 1].map((dayCount) => ({
    userId: assignment.userId,
    weekStart: getWeekStart(addCalendarDays(shift.workDate, dayCount)),
  }));
  const timeEntries = await listWeekEntries(database, adjacentWeeks);
  const otherEntries = timeEntries.filter(({ id }) => id !== timeEntryId);
  const violation = findShiftViolation(shift, { assignment, otherEntries, today });
  if (!violation) return;
  const ErrorClass = violation.code === 'time_entry_overlap' ? ConflictError : UnprocessableError;
  throw new ErrorClass(violation.code, violation.message);
}
