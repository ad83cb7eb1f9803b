import {
  addCalendarDays,
  isDateInPeriod,
  isSameShift,
  sumWorkedMinutes,
  WORK_TIME_LIMIT_MINUTES,
  WORK_TIME_LIMITS,
  type TimeEntryImportField,
  type WorkTimeLimit,
} from '@relais/contracts';
import { sql } from 'kysely';

import { groupItems } from '../../collections';
import type { Database } from '../../database/create-database';
import type { AssignmentRow } from '../assignments/tables';
import type { TimeEntryRow } from '../time-entries/tables';
import {
  findShiftViolation,
  type ResolvedShift,
  type ShiftViolationCode,
} from '../time-entries/time-entry-checks';
import type { ParsedRow } from './parsing/parse-row';
import type { RowRefusal } from './tables';

const VIOLATION_FIELDS: Record<ShiftViolationCode, TimeEntryImportField> = {
  break_too_long: 'breakMinutes',
  time_entry_in_future: 'workDate',
  time_entry_outside_assignment: 'workDate',
  time_entry_overlap: 'startTime',
};

type RowOutcome =
  | { outcome: 'creation'; assignment: AssignmentRow }
  | { outcome: 'approval'; timeEntryId: string }
  | { outcome: 'duplicate' }
  | { outcome: 'refusal'; refusal: RowRefusal };
export type CheckedRow = ParsedRow & RowOutcome & { exceededLimits: WorkTimeLimit[] };

/** A stored entry, or an earlier row of the file, which has no id. */
type KnownEntry = ResolvedShift & Pick<TimeEntryRow, 'status'> & { id?: string };

interface WorkerRecords {
  assignments: AssignmentRow[];
  entriesByDate: Map<string, KnownEntry[]>;
  today: string;
}

function refuseRow(errorCode: RowRefusal['errorCode'], field: TimeEntryImportField): RowOutcome {
  return { outcome: 'refusal', refusal: { errorCode, field } };
}

/** Records an accepted shift in `entriesByDate`, so that later rows are checked against it. */
function applyShift(
  shift: ResolvedShift,
  { assignments, entriesByDate, today }: WorkerRecords,
): RowOutcome {
  const { workDate } = shift;
  const dayEntries = entriesByDate.get(workDate) ?? [];
  const sameEntry = dayEntries.find((entry) => isSameShift(shift, entry));
  if (sameEntry?.id && sameEntry.status === 'submitted') {
    sameEntry.status = 'approved';
    return { outcome: 'approval', timeEntryId: sameEntry.id };
  }
  if (sameEntry) return { outcome: 'duplicate' };

  const [assignment, ...otherAssignments] = assignments.filter((candidate) =>
    isDateInPeriod(workDate, candidate),
  );
  if (!assignment) return refuseRow('time_entry_outside_assignment', 'workDate');
  if (otherAssignments.length > 0) return refuseRow('ambiguous_assignment', 'workDate');
  const otherEntries = [-1, 0, 1].flatMap(
    (dayOffset) => entriesByDate.get(addCalendarDays(workDate, dayOffset)) ?? [],
  );
  const violation = findShiftViolation(shift, { assignment, otherEntries, today });
  if (violation) return refuseRow(violation.code, VIOLATION_FIELDS[violation.code]);

  entriesByDate.set(workDate, [...dayEntries, { ...shift, status: 'approved' }]);
  return { outcome: 'creation', assignment };
}

function listShiftExceededLimits(
  { workDate, weekStart }: ResolvedShift,
  entriesByWeek: Map<string, KnownEntry[]>,
): WorkTimeLimit[] {
  const weekly = entriesByWeek.get(weekStart) ?? [];
  const entriesByLimit = { weekly, daily: weekly.filter((entry) => entry.workDate === workDate) };
  return WORK_TIME_LIMITS.filter(
    (limit) => sumWorkedMinutes(entriesByLimit[limit]) > WORK_TIME_LIMIT_MINUTES[limit],
  );
}

/** Checks one worker's rows, in order, against their assignments, their hours and each other. */
export async function checkWorkerRows(
  database: Database,
  userId: string,
  rows: ParsedRow[],
  today: string,
): Promise<CheckedRow[]> {
  // A night shift can overlap an entry of the previous or the next week.
  const weekStarts = [...new Set(rows.map(({ shift }) => shift.weekStart))].flatMap((weekStart) =>
    [-7, 0, 7].map((dayOffset) => addCalendarDays(weekStart, dayOffset)),
  );
  const assignments = await database
    .selectFrom('assignments')
    .selectAll()
    .where('userId', '=', userId)
    .where('cancelledAt', 'is', null)
    .execute();
  const entries: KnownEntry[] = await database
    .selectFrom('timeEntries')
    .selectAll()
    .where('userId', '=', userId)
    .where(sql<boolean>`week_start = any(${weekStarts})`)
    .where('status', '!=', 'rejected')
    .execute();
  const records = {
    assignments,
    entriesByDate: groupItems(entries, ({ workDate }) => workDate),
    today,
  };
  const appliedRows = rows.map((row) => ({ ...row, ...applyShift(row.shift, records) }));
  const entriesByWeek = groupItems(
    [...records.entriesByDate.values()].flat(),
    ({ weekStart }) => weekStart,
  );
  return appliedRows.map((row) => ({
    ...row,
    exceededLimits:
      row.outcome === 'refusal' ? [] : listShiftExceededLimits(row.shift, entriesByWeek),
  }));
}
