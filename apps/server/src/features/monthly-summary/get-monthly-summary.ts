import {
  calculatePayCents,
  groupPayLines,
  isCountedTimeEntry,
  sumWorkedMinutes,
  type MonthlySummary,
} from '@relais/contracts';

import type { Database } from '../../database/create-database';
import { matchPeriodWorkDates } from '../time-entries/match-period-work-dates';

export async function getMonthlySummary(
  database: Database,
  userId: string,
  period: string,
): Promise<MonthlySummary> {
  const rows = await database
    .selectFrom('assignments')
    .innerJoin('timeEntries', 'timeEntries.assignmentId', 'assignments.id')
    .select(['assignmentId', 'jobTitle', 'clientName', 'sector'])
    .select([
      'timeEntries.id',
      'workDate',
      'workedMinutes',
      'timeEntries.hourlyRateCents',
      'status',
    ])
    .where('assignments.userId', '=', userId)
    .where(matchPeriodWorkDates(period))
    .orderBy('startsAt')
    .execute();
  const timeEntries = rows.filter(isCountedTimeEntry);
  const detailsByAssignmentId = new Map(timeEntries.map((entry) => [entry.assignmentId, entry]));

  const assignments = [...detailsByAssignmentId].map(([id, { jobTitle, clientName, sector }]) => {
    const entries = timeEntries.filter(({ assignmentId }) => assignmentId === id);
    return {
      id,
      jobTitle,
      clientName,
      sector,
      workedMinutes: sumWorkedMinutes(entries),
      grossPayCents: calculatePayCents(entries),
      payLines: groupPayLines(entries),
      unapprovedEntries: entries.filter(({ status }) => status === 'submitted'),
    };
  });
  return {
    assignments,
    workedMinutes: sumWorkedMinutes(assignments),
    // The sum of the rounded amounts, so that the total matches the rows on screen.
    grossPayCents: assignments.reduce((sum, { grossPayCents }) => sum + grossPayCents, 0),
    unapprovedMinutes: sumWorkedMinutes(
      assignments.flatMap(({ unapprovedEntries }) => unapprovedEntries),
    ),
  };
}
