import {
  addCalendarDays,
  getWeekStart,
  isDateInPeriod,
  isOvernightShift,
  pickShift,
  type Shift,
  type TimeEntriesErrorCode,
} from '@relais/contracts';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { getInstant } from '../../time-zones';
import { getHourlyRateCents, type AssignmentRates } from '../assignments/assignment-rates';
import type { AssignmentRow } from '../assignments/tables';
import type { NewTimeEntryRow, TimeEntryRow } from './tables';

/** A shift on a date, with its instants and exact duration. */
export type ResolvedShift = Shift &
  Pick<TimeEntryRow, 'workDate' | 'weekStart' | 'startsAt' | 'endsAt' | 'workedMinutes'>;

export type ShiftViolationCode = Exclude<TimeEntriesErrorCode, 'time_entry_already_decided'>;

interface ShiftContext {
  assignment: Pick<AssignmentRow, 'startDate' | 'endDate' | 'cancelledAt'>;
  /** The worker's other entries, of any assignment, from the day before to the day after. */
  otherEntries: Pick<TimeEntryRow, 'startsAt' | 'endsAt' | 'status'>[];
  today: string;
}

/** The duration is elapsed time, so a daylight-saving change adds or removes an hour. */
export function resolveShift(workDate: string, shift: Shift, timeZone: string): ResolvedShift {
  const endDate = isOvernightShift(shift) ? addCalendarDays(workDate, 1) : workDate;
  const startsAt = getInstant(workDate, shift.startTime, timeZone);
  const endsAt = getInstant(endDate, shift.endTime, timeZone);
  return {
    ...pickShift(shift),
    workDate,
    weekStart: getWeekStart(workDate),
    startsAt: startsAt.toISOString(),
    endsAt: endsAt.toISOString(),
    workedMinutes: differenceInMinutes(endsAt, startsAt) - shift.breakMinutes,
  };
}

/** The first rule that the shift breaks, if any. */
export function findShiftViolation(
  { workDate, startsAt, endsAt, workedMinutes, breakMinutes }: ResolvedShift,
  { assignment, otherEntries, today }: ShiftContext,
): { code: ShiftViolationCode; message: string } | undefined {
  if (workedMinutes <= 0)
    return {
      code: 'break_too_long',
      message: `breakMinutes ${breakMinutes} leaves no worked time`,
    };
  if (workDate > today)
    return { code: 'time_entry_in_future', message: `workDate ${workDate} is after ${today}` };
  if (assignment.cancelledAt || !isDateInPeriod(workDate, assignment)) {
    return {
      code: 'time_entry_outside_assignment',
      message: `workDate ${workDate} is outside ${assignment.startDate} to ${assignment.endDate}, or the assignment is cancelled`,
    };
  }
  const overlappingEntry = otherEntries.find(
    (entry) => entry.status !== 'rejected' && entry.startsAt < endsAt && startsAt < entry.endsAt,
  );
  if (!overlappingEntry) return undefined;
  return {
    code: 'time_entry_overlap',
    message: `${startsAt} to ${endsAt} overlaps the entry that starts at ${overlappingEntry.startsAt}`,
  };
}

export function buildTimeEntryRow(
  assignment: Pick<AssignmentRow, 'id' | 'userId' | 'branchId'> & AssignmentRates,
  shift: ResolvedShift,
  columns: Pick<NewTimeEntryRow, 'id' | 'status' | 'createdAt'>,
): NewTimeEntryRow {
  const { id: assignmentId, userId, branchId } = assignment;
  const hourlyRateCents = getHourlyRateCents(assignment, shift.workDate);
  return { ...shift, ...columns, assignmentId, userId, branchId, hourlyRateCents };
}
