import type { AuthResult } from '@relais/contracts';

import type { Transaction } from '../../database/create-database';
import { disconnectUser } from '../../live-events/publish-change';
import type { Services } from '../../services';
import { getUser } from './get-user';
import { signToken } from './tokens';

interface AuthSession {
  id: string;
  userId: string;
  refreshGeneration: number;
}

/** Signs the session's tokens and records the user's activity. */
export async function issueTokens(
  services: Services,
  transaction: Transaction,
  authSession: AuthSession,
): Promise<AuthResult> {
  await transaction
    .updateTable('users')
    .set({ lastActiveAt: services.clock.getCurrentTime(), inactivityWarnedAt: null })
    .where('id', '=', authSession.userId)
    .execute();
  const user = await getUser(transaction, authSession.userId);
  const claims = {
    uid: user.id,
    role: user.role,
    sid: authSession.id,
    generation: authSession.refreshGeneration,
  };
  return {
    accessToken: await signToken(services, 'access', claims),
    refreshToken: await signToken(services, 'refresh', claims),
    user,
  };
}

export async function createAuthSession(
  services: Services,
  transaction: Transaction,
  userId: string,
  deviceName?: string,
): Promise<AuthResult> {
  const currentTime = services.clock.getCurrentTime();
  const authSession = await transaction
    .insertInto('authSessions')
    .values({ userId, deviceName, createdAt: currentTime, lastUsedAt: currentTime })
    .returningAll()
    .executeTakeFirstOrThrow();
  return issueTokens(services, transaction, authSession);
}

export async function revokeAuthSession(
  transaction: Transaction,
  userId: string,
  authSessionId: string,
): Promise<void> {
  await transaction
    .deleteFrom('authSessions')
    .where('userId', '=', userId)
    .where('id', '=', authSessionId)
    .execute();
  await disconnectUser(transaction, userId);
}

export async function revokeAllAuthSessions(
  transaction: Transaction,
  userId: string,
  retainedAuthSessionId?: string,
): Promise<void> {
  await transaction
    .deleteFrom('authSessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', retainedAuthSessionId ?? null)
    .execute();
  await disconnectUser(transaction, userId);
}
