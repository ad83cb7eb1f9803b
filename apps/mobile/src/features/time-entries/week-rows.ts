import {
  getWeekPeriod,
  isDateInPeriod,
  isUsualWorkDate,
  listPeriodDates,
  type Assignment,
  type Timesheet,
} from '@relais/contracts';

import type { LocalTimeEntry, LocalTimesheet } from './use-timesheet';

/** One date of one assignment. */
export interface AssignmentDay {
  workDate: string;
  assignment: Assignment;
}

export type WeekRow =
  | { kind: 'entry'; timeEntry: LocalTimeEntry }
  | { kind: 'planned'; day: AssignmentDay }
  | { kind: 'rest'; firstDate: string; lastDate: string };

type DayReference = Pick<LocalTimeEntry, 'workDate' | 'assignmentId'>;

export function formatDayKey({ workDate, assignmentId }: DayReference): string {
  return `${workDate}/${assignmentId}`;
}

export function parseDayKey(dayKey: string): DayReference {
  const [workDate = '', assignmentId = ''] = dayKey.split('/');
  return { workDate, assignmentId };
}

export function getAssignmentDayKey({ workDate, assignment }: AssignmentDay): string {
  return formatDayKey({ workDate, assignmentId: assignment.id });
}

/** The days of the week on which hours can be entered, oldest first. */
export function listEnterableDays(
  { weekStart, assignments }: Timesheet,
  today: string,
): AssignmentDay[] {
  return listPeriodDates(getWeekPeriod(weekStart))
    .flatMap((workDate) => assignments.map((assignment) => ({ workDate, assignment })))
    .filter(
      ({ workDate, assignment }) => workDate <= today && isDateInPeriod(workDate, assignment),
    );
}

function buildDateRows({ timeEntries, assignments }: LocalTimesheet, workDate: string): WeekRow[] {
  const dateEntries = timeEntries.filter((timeEntry) => timeEntry.workDate === workDate);
  const plannedAssignments = assignments
    .filter((assignment) => isUsualWorkDate(workDate, assignment))
    .filter(({ id }) => !dateEntries.some(({ assignmentId }) => assignmentId === id));
  return [
    ...dateEntries.map((timeEntry): WeekRow => ({ kind: 'entry', timeEntry })),
    ...plannedAssignments.map((assignment): WeekRow => ({
      kind: 'planned',
      day: { workDate, assignment },
    })),
  ];
}

/** Monday to Sunday. Consecutive days without an entry or planned work share one row. */
export function buildWeekRows(timesheet: LocalTimesheet): WeekRow[] {
  const rows: WeekRow[] = [];
  for (const date of listPeriodDates(getWeekPeriod(timesheet.weekStart))) {
    const dateRows = buildDateRows(timesheet, date);
    const lastRow = rows.at(-1);
    if (dateRows.length > 0) rows.push(...dateRows);
    else if (lastRow?.kind === 'rest') lastRow.lastDate = date;
    else rows.push({ kind: 'rest', firstDate: date, lastDate: date });
  }
  return rows;
}
