import type { ApplicationPage } from '@relais/contracts';

import type { Database } from '../../database/create-database';
import { fetchPage } from '../../database/fetch-page';
import { selectApplicationSummaries } from './get-application';

function countApplications(
  database: Database,
  userId: string,
): Promise<Pick<ApplicationPage, 'openCount' | 'closedCount'>> {
  return database
    .selectFrom('applications')
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere('isOpen', '=', true).as('openCount'),
      fn.countAll<number>().filterWhere('isOpen', '=', false).as('closedCount'),
    ])
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
}

export async function listApplications(
  database: Database,
  userId: string,
  cursor?: string,
): Promise<ApplicationPage> {
  const [page, counts] = await Promise.all([
    fetchPage(selectApplicationSummaries(database).where('userId', '=', userId), {
      cursor,
      sortKeys: ['isOpen', 'updatedAt', 'id'],
      direction: 'desc',
    }),
    countApplications(database, userId),
  ]);
  return { ...page, ...counts };
}
