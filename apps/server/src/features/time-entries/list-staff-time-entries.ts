import type { Page, StaffTimeEntriesQuery, StaffTimeEntry } from '@relais/contracts';

import { fetchPage } from '../../database/fetch-page';
import type { Services } from '../../services';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import { selectPersonSummary } from '../people/select-person-summary';

export function listStaffTimeEntries(
  { database }: Services,
  staff: AuthenticatedUser,
  { status, userId, cursor }: StaffTimeEntriesQuery,
): Promise<Page<StaffTimeEntry>> {
  let query = database
    .selectFrom('timeEntries')
    .innerJoin('assignments', 'assignments.id', 'timeEntries.assignmentId')
    .selectAll('timeEntries')
    .select(['clientName', selectPersonSummary('timeEntries.userId').as('user')])
    .where('timeEntries.branchId', 'in', staff.staffBranchIds);
  if (status) query = query.where('status', '=', status);
  if (userId) query = query.where('timeEntries.userId', '=', userId);
  return fetchPage(query, { cursor, sortKeys: ['workDate', 'timeEntries.id'], direction: 'desc' });
}
