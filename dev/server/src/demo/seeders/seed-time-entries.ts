import { randomUUID } from 'node:crypto';

import {
  countDaysBetween,
  getWeekStart,
  isUsualWorkDate,
  listPeriodDates,
  pickShift,
} from '@relais/contracts';
import type { AssignmentRow } from '@relais/server/features/assignments/tables';
import type { NewTimeEntryRow } from '@relais/server/features/time-entries/tables';
import {
  buildTimeEntryRow,
  resolveShift,
} from '@relais/server/features/time-entries/time-entry-checks';

import { DEMO_TIME_ZONE, type DemoAgency } from '../demo-agency';
import type { DemoPersonKey } from '../demo-people';
import { isPublicHoliday } from '../public-holidays';

const THURSDAY_INDEX = 3;

/** `dayIndex` 0 is this Monday. With a `reason`, staff corrected the usual hours to `endTime`. */
const UNUSUAL_DAYS: {
  personKey: DemoPersonKey;
  dayIndex: number;
  endTime: string;
  reason?: string;
}[] = [
  { personKey: 'malik', dayIndex: 1, endTime: '16:30' },
  { personKey: 'malik', dayIndex: -4, endTime: '13:00', reason: 'L’usine a fermé à 13 h.' },
  { personKey: 'karim', dayIndex: 0, endTime: '19:30' },
  { personKey: 'karim', dayIndex: -5, endTime: '11:00', reason: 'Départ à 11 h selon le client.' },
];

function buildEntryRows(
  { users, today }: DemoAgency,
  assignment: AssignmentRow,
): NewTimeEntryRow[] {
  const { usualHours, userId } = assignment;
  if (!usualHours) return [];
  const getDayIndex = (date: string): number => countDaysBetween(getWeekStart(today), date);
  // The first working day is always entered, so the week has hours; a later day is left to enter.
  const firstDayIndex = isPublicHoliday(getWeekStart(today)) ? 1 : 0;
  const todayIndex = getDayIndex(today);
  const lastDayIndex =
    todayIndex <= firstDayIndex ? todayIndex : Math.min(todayIndex - 1, THURSDAY_INDEX);

  return listPeriodDates(assignment)
    .filter((date) => isUsualWorkDate(date, assignment) && getDayIndex(date) <= lastDayIndex)
    .filter((date) => !isPublicHoliday(date))
    .map((workDate) => {
      const dayIndex = getDayIndex(workDate);
      const { endTime = usualHours.endTime, reason = null } =
        UNUSUAL_DAYS.find(
          (day) => users[day.personKey].id === userId && day.dayIndex === dayIndex,
        ) ?? {};
      // Marie's advance is approved, so her only submitted day is last Wednesday.
      const isSubmitted =
        userId === users.marie.id ? dayIndex === -5 : dayIndex >= 0 && userId !== users.malik.id;
      const shift = resolveShift(workDate, { ...usualHours, endTime }, DEMO_TIME_ZONE);
      const row = buildTimeEntryRow(assignment, shift, {
        id: randomUUID(),
        status: isSubmitted ? 'submitted' : 'approved',
        createdAt: shift.endsAt,
      });
      return { ...row, reason, originalShift: reason && JSON.stringify(pickShift(usualHours)) };
    });
}

export async function seedTimeEntries(agency: DemoAgency): Promise<void> {
  const { database } = agency.services;
  const assignments = await database.selectFrom('assignments').selectAll().execute();
  const rows = assignments.flatMap((assignment) => buildEntryRows(agency, assignment));
  await database.insertInto('timeEntries').values(rows).execute();
}
