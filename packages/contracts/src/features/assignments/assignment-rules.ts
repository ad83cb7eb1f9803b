import { addCalendarDays, countDaysBetween, getIsoWeekday } from '../../calendar';
import type { Assignment, AssignmentStatus } from './schemas';

/** 36 months, the longest assignment that French law allows. */
export const MAX_ASSIGNMENT_DAY_COUNT = 1096;
export const DEFAULT_WORK_WEEKDAYS = [1, 2, 3, 4, 5];
const EVALUATION_WINDOW_DAY_COUNT = 7;

/** Both dates are inclusive. */
export type AssignmentPeriod = Pick<Assignment, 'startDate' | 'endDate'>;

export function getAssignmentStatus(
  { startDate, endDate, cancelledAt }: AssignmentPeriod & { cancelledAt: string | null },
  today: string,
): AssignmentStatus {
  if (cancelledAt) return 'cancelled';
  if (today < startDate) return 'planned';
  return today > endDate ? 'ended' : 'active';
}

export function isDateInPeriod(date: string, { startDate, endDate }: AssignmentPeriod): boolean {
  return startDate <= date && date <= endDate;
}

export function listPeriodDates({ startDate, endDate }: AssignmentPeriod): string[] {
  return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_value, dayIndex) =>
    addCalendarDays(startDate, dayIndex),
  );
}

/** Without usual hours, the work days are Monday to Friday. */
export function isUsualWorkDate(
  date: string,
  assignment: AssignmentPeriod & Pick<Assignment, 'usualHours'>,
): boolean {
  const isoWeekdays = assignment.usualHours?.isoWeekdays ?? DEFAULT_WORK_WEEKDAYS;
  return isDateInPeriod(date, assignment) && isoWeekdays.includes(getIsoWeekday(date));
}

export function isEvaluationOpen(
  assignment: AssignmentPeriod & { cancelledAt: string | null },
  today: string,
): boolean {
  return (
    ['active', 'ended'].includes(getAssignmentStatus(assignment, today)) &&
    countDaysBetween(today, assignment.endDate) <= EVALUATION_WINDOW_DAY_COUNT
  );
}
