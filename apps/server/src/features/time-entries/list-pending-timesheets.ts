import {
  isCountedTimeEntry,
  isSameShift,
  isUsualWorkDate,
  listExceededLimits,
  sumWorkedMinutes,
  type Page,
  type PendingTimesheet,
} from '@relais/contracts';
import { sql } from 'kysely';

import { fetchPage, mapPage } from '../../database/fetch-page';
import type { Services } from '../../services';
import type { AssignmentRow } from '../assignments/tables';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import { selectPersonSummary } from '../people/select-person-summary';
import type { TimeEntryRow } from './tables';
import { filterWorkerWeek, listWeekEntries } from './time-entry-rows';

function isUsualEntry(timeEntry: TimeEntryRow, assignments: AssignmentRow[]): boolean {
  return assignments.some(
    (assignment) =>
      assignment.id === timeEntry.assignmentId &&
      isSameShift(timeEntry, assignment.usualHours) &&
      isUsualWorkDate(timeEntry.workDate, assignment),
  );
}

export async function listPendingTimesheets(
  { database }: Services,
  staff: AuthenticatedUser,
  cursor?: string,
): Promise<Page<PendingTimesheet>> {
  const page = await fetchPage(
    database
      .selectFrom('timeEntries')
      .select(['userId', 'weekStart', selectPersonSummary('timeEntries.userId').as('user')])
      .where('branchId', 'in', staff.staffBranchIds)
      .where('status', '=', 'submitted')
      .groupBy(['weekStart', 'userId']),
    { cursor, sortKeys: ['weekStart', 'userId'], direction: 'asc' },
  );
  const timeEntries = await listWeekEntries(database, page.items);
  const assignmentIds = timeEntries.map(({ assignmentId }) => assignmentId);
  const assignments = await database
    .selectFrom('assignments')
    .selectAll()
    .where(sql<boolean>`id = any(${assignmentIds})`)
    .execute();

  return mapPage(page, (week) => {
    const countedEntries = filterWorkerWeek(timeEntries, week).filter(isCountedTimeEntry);
    const submittedEntries = countedEntries.filter(({ status }) => status === 'submitted');
    return {
      ...week,
      id: `${week.userId}_${week.weekStart}`,
      submittedMinutes: sumWorkedMinutes(submittedEntries),
      timeEntryIds: submittedEntries.map(({ id }) => id),
      matchesUsualHours: submittedEntries.every((entry) => isUsualEntry(entry, assignments)),
      exceedsWorkTimeLimit: listExceededLimits(countedEntries).length > 0,
    };
  });
}
