import { applyNonBreakingSpaces, type Page, type UserNotification } from '@relais/contracts';

import { fetchPage, mapPage } from '../../database/fetch-page';
import type { Services } from '../../services';
import type { AuthenticatedUser } from '../auth/authenticate-user';

export async function listNotifications(
  { database }: Services,
  user: AuthenticatedUser,
  cursor?: string,
): Promise<Page<UserNotification>> {
  const page = await fetchPage(
    database.selectFrom('notifications').selectAll().where('userId', '=', user.id),
    {
      cursor,
      sortKeys: ['createdAt', 'id'],
      direction: 'desc',
    },
  );
  return mapPage(page, ({ texts, readAt, ...notification }) => ({
    ...notification,
    title: applyNonBreakingSpaces(texts[user.locale].title),
    body: applyNonBreakingSpaces(texts[user.locale].body),
    isRead: readAt !== null,
  }));
}
