import { randomUUID } from 'node:crypto';

import { addCalendarDays, getWeekStart } from '@relais/contracts';
import { buildDetailColumns } from '@relais/server/features/assignments/assignment-rows';

import type { DemoAgency } from '../demo-agency';
import { DEMO_ASSIGNMENTS } from '../demo-assignments';
import { isPublicHoliday } from '../public-holidays';

function skipPublicHoliday(date: string, offsetDays: -1 | 1): string {
  return isPublicHoliday(date) ? addCalendarDays(date, offsetDays) : date;
}

export async function seedAssignments({ services, users, today }: DemoAgency): Promise<void> {
  const getMonday = (weekIndex: number): string =>
    addCalendarDays(getWeekStart(today), weekIndex * 7);
  const rows = DEMO_ASSIGNMENTS.map(
    ([personKey, client, jobTitle, hourlyRateCents, firstWeekIndex, lastWeekIndex]) => ({
      ...buildDetailColumns({ ...client, jobTitle, hourlyRateCents }),
      id: randomUUID(),
      userId: users[personKey].id,
      branchId: users[personKey].branchId,
      startDate: skipPublicHoliday(getMonday(firstWeekIndex), 1),
      endDate: skipPublicHoliday(addCalendarDays(getMonday(lastWeekIndex), 4), -1),
      createdAt: new Date(getMonday(Math.min(firstWeekIndex, 0) - 1)),
    }),
  );
  await services.database.insertInto('assignments').values(rows).execute();
}
