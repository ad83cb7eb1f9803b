import {
  calculateExcessCents,
  OPEN_ADVANCE_STATUSES,
  type Advance,
  type Page,
  type StaffAdvance,
  type StaffAdvancesQuery,
} from '@relais/contracts';

import { fetchPage, mapPage } from '../../database/fetch-page';
import type { Services } from '../../services';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import { selectPersonSummary } from '../people/select-person-summary';
import { filterWorkerWeek, listWeekEntries } from '../time-entries/time-entry-rows';
import { listWeekAdvances } from './advance-rows';

export function listAdvances(
  { database }: Services,
  userId: string,
  cursor?: string,
): Promise<Page<Advance>> {
  const query = database.selectFrom('advances').selectAll().where('userId', '=', userId);
  return fetchPage(query, { cursor, sortKeys: ['createdAt', 'id'], direction: 'desc' });
}

export async function listStaffAdvances(
  { database, config }: Services,
  staff: AuthenticatedUser,
  { stage, userId, weekStart, cursor }: StaffAdvancesQuery,
): Promise<Page<StaffAdvance>> {
  const isOpenStage = stage === 'requested' || stage === 'approved';
  let query = database
    .selectFrom('advances')
    .selectAll()
    .select(selectPersonSummary('advances.userId').as('user'))
    .where('branchId', 'in', staff.staffBranchIds);
  if (userId) query = query.where('userId', '=', userId);
  if (weekStart) query = query.where('weekStart', '=', weekStart);
  if (isOpenStage) query = query.where('status', '=', stage);
  if (stage === 'closed') query = query.where('status', 'not in', OPEN_ADVANCE_STATUSES);
  const page = await fetchPage(query, {
    cursor,
    sortKeys: ['createdAt', 'id'],
    direction: isOpenStage ? 'asc' : 'desc',
  });

  const [timeEntries, advances] = await Promise.all([
    listWeekEntries(database, page.items),
    listWeekAdvances(database, page.items),
  ]);
  return mapPage(page, (advance) => ({
    ...advance,
    excessCents: calculateExcessCents(
      filterWorkerWeek(timeEntries, advance),
      filterWorkerWeek(advances, advance),
      config.advanceSharePercent,
    ),
  }));
}
