import type { AuthResult } from '@relais/contracts';

import { UnauthenticatedError } from '../../http/errors';
import type { Services } from '../../services';
import { issueTokens, revokeAuthSession } from './auth-sessions';
import { lockUser } from './staff-access';
import { verifyToken } from './tokens';

/**
 * A token of generation N yields generation N + 1, and stays usable until N + 1 is used, so a lost
 * response signs nobody out. Any older token indicates a copy and revokes the authSession.
 */
export async function refreshTokens(services: Services, refreshToken: string): Promise<AuthResult> {
  const { uid, sid, generation } = await verifyToken(services, 'refresh', refreshToken);
  const authResult = await services.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, uid);
    const authSession = await transaction
      .updateTable('authSessions')
      .set({ refreshGeneration: generation + 1, lastUsedAt: services.clock.getCurrentTime() })
      .where('id', '=', sid)
      .where('refreshGeneration', 'in', [generation, generation + 1])
      .returningAll()
      .executeTakeFirst();
    if (authSession) return issueTokens(services, transaction, authSession);
    await revokeAuthSession(transaction, uid, sid);
    return undefined;
  });
  if (!authResult) throw new UnauthenticatedError(`authSession ${sid} is revoked`);
  return authResult;
}
