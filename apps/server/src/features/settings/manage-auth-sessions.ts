import type { AuthSessionSummary, Page } from '@relais/contracts';
import { sql } from 'kysely';

import { fetchPage } from '../../database/fetch-page';
import { NotFoundError } from '../../http/errors';
import type { Services } from '../../services';
import { revokeAuthSession } from '../auth/auth-sessions';
import type { AuthenticatedUser } from '../auth/authenticate-user';

export function listAuthSessions(
  { database }: Services,
  user: AuthenticatedUser,
  cursor: string | undefined,
): Promise<Page<AuthSessionSummary>> {
  const isCurrent = sql<boolean>`(id = ${user.authSessionId})`;
  return fetchPage(
    database
      .selectFrom('authSessions')
      .select(['id', 'deviceName', 'lastUsedAt', isCurrent.as('isCurrent')])
      .where('userId', '=', user.id),
    { cursor, sortKeys: [isCurrent, 'createdAt', 'id'], direction: 'desc' },
  );
}

export function deleteAuthSession(
  { database }: Services,
  userId: string,
  authSessionId: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .selectFrom('authSessions')
      .select('id')
      .where('id', '=', authSessionId)
      .where('userId', '=', userId)
      .executeTakeFirstOrThrow(() => new NotFoundError('authSession', authSessionId));
    await revokeAuthSession(transaction, userId, authSessionId);
  });
}
