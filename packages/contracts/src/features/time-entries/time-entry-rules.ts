import { addCalendarDays } from '../../calendar';
import {
  estimateWorkedMinutes,
  isUsualWorkDate,
  listPeriodDates,
  type Assignment,
  type AssignmentPeriod,
} from '../assignments';
import type { TimeEntry } from './schemas';

export const WORK_TIME_LIMITS = ['daily', 'weekly'] as const;
export type WorkTimeLimit = (typeof WORK_TIME_LIMITS)[number];

export const WORK_TIME_LIMIT_MINUTES: Record<WorkTimeLimit, number> = {
  daily: 10 * 60,
  weekly: 48 * 60,
};

/** Minutes worked at one rate. */
export type PayLine = Pick<TimeEntry, 'workedMinutes' | 'hourlyRateCents'>;

export function getWeekPeriod(weekStart: string): AssignmentPeriod {
  return { startDate: weekStart, endDate: addCalendarDays(weekStart, 6) };
}

/** Submitted and approved entries count as hours worked. */
export function isCountedTimeEntry({ status }: Pick<TimeEntry, 'status'>): boolean {
  return status !== 'rejected';
}

export function listSubmittedTimeEntryIds(timeEntries: TimeEntry[]): string[] {
  return timeEntries.filter(({ status }) => status === 'submitted').map(({ id }) => id);
}

export function sumWorkedMinutes(timeEntries: Pick<TimeEntry, 'workedMinutes'>[]): number {
  return timeEntries.reduce((sum, { workedMinutes }) => sum + workedMinutes, 0);
}

/** One line a rate, lowest rate first. */
export function groupPayLines(timeEntries: PayLine[]): PayLine[] {
  const ratesCents = [...new Set(timeEntries.map(({ hourlyRateCents }) => hourlyRateCents))];
  return ratesCents
    .sort((first, second) => first - second)
    .map((hourlyRateCents) => ({
      hourlyRateCents,
      workedMinutes: sumWorkedMinutes(
        timeEntries.filter((timeEntry) => timeEntry.hourlyRateCents === hourlyRateCents),
      ),
    }));
}

/** `sharePercent` of the gross pay, rounded down to a cent. */
export function calculatePayCents(payLines: PayLine[], sharePercent = 100): number {
  // Divide once, after summing integers: 15 * 16.4 * 0.5 is 122.99… in floating point.
  const centMinutes = payLines.reduce(
    (sum, { workedMinutes, hourlyRateCents }) => sum + workedMinutes * hourlyRateCents,
    0,
  );
  return Math.floor((centMinutes * sharePercent) / (60 * 100));
}

/** The limits that one week's counted entries exceed. They warn and never block. */
export function listExceededLimits(
  timeEntries: Pick<TimeEntry, 'workDate' | 'workedMinutes'>[],
): WorkTimeLimit[] {
  const getDayMinutes = (date: string): number =>
    sumWorkedMinutes(timeEntries.filter(({ workDate }) => workDate === date));
  const limits: WorkTimeLimit[] = [];
  if (timeEntries.some(({ workDate }) => getDayMinutes(workDate) > WORK_TIME_LIMIT_MINUTES.daily))
    limits.push('daily');
  if (sumWorkedMinutes(timeEntries) > WORK_TIME_LIMIT_MINUTES.weekly) limits.push('weekly');
  return limits;
}

/** The week's minutes according to the assignments' usual hours. */
export function calculatePlannedMinutes(assignments: Assignment[], weekStart: string): number {
  const weekDates = listPeriodDates(getWeekPeriod(weekStart));
  return assignments.reduce((sum, assignment) => {
    if (!assignment.usualHours) return sum;
    const dayCount = weekDates.filter((date) => isUsualWorkDate(date, assignment)).length;
    return sum + dayCount * estimateWorkedMinutes(assignment.usualHours);
  }, 0);
}
