import type { MessageThread, Page } from '@relais/contracts';

import { fetchPage } from '../../database/fetch-page';
import type { Services } from '../../services';
import type { AuthenticatedUser } from '../auth/authenticate-user';

export function listMessageThreads(
  { database }: Services,
  staff: AuthenticatedUser,
  cursor?: string,
): Promise<Page<MessageThread>> {
  const query = database
    .selectFrom('messageThreads')
    .innerJoin('users', 'users.id', 'messageThreads.userId')
    .select(['id', 'firstName', 'lastName', 'isUnanswered', 'lastMessageAt', 'preview'])
    .where('messageThreads.branchId', 'in', staff.staffBranchIds);
  return fetchPage(query, {
    cursor,
    sortKeys: ['isUnanswered', 'lastMessageAt', 'userId'],
    direction: 'desc',
  });
}
