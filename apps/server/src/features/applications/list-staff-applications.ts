import type { StaffApplicationPage, StaffApplicationQuery } from '@relais/contracts';

import type { Database } from '../../database/create-database';
import { fetchPage } from '../../database/fetch-page';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import { selectPersonSummary } from '../people/select-person-summary';
import { selectApplicationSummaries } from './get-application';

/** The applications that await a decision from these branches. */
async function countOpenApplications(
  database: Database,
  branchIds: string[],
  offerId?: string,
): Promise<number> {
  const { openCount } = await database
    .selectFrom('applications')
    .select(({ fn }) => fn.countAll<number>().as('openCount'))
    .where('branchId', 'in', branchIds)
    .where('isOpen', '=', true)
    .where(({ and }) => and({ offerId }))
    .executeTakeFirstOrThrow();
  return openCount;
}

/** Open applications come oldest first; closed ones, latest decision first. */
export async function listStaffApplications(
  database: Database,
  { staffBranchIds }: AuthenticatedUser,
  { state = 'open', offerId, cursor }: StaffApplicationQuery,
): Promise<StaffApplicationPage> {
  const isOpen = state === 'open';
  const applicationsQuery = selectApplicationSummaries(database)
    .select(selectPersonSummary('applications.userId').as('applicant'))
    .where('branchId', 'in', staffBranchIds)
    .where('isOpen', '=', isOpen)
    .where(({ and }) => and({ offerId }));
  const [page, openCount] = await Promise.all([
    fetchPage(applicationsQuery, {
      cursor,
      sortKeys: [isOpen ? 'createdAt' : 'updatedAt', 'id'],
      direction: isOpen ? 'asc' : 'desc',
    }),
    countOpenApplications(database, staffBranchIds, offerId),
  ]);
  return { ...page, openCount };
}
