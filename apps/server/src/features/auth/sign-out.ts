import type { Services } from '../../services';
import { revokeAuthSession } from './auth-sessions';
import { verifyToken } from './tokens';

/** Takes the refresh token, which stays valid long enough for a sign-out made offline. */
export async function signOut(services: Services, refreshToken: string): Promise<void> {
  const { uid, sid } = await verifyToken(services, 'refresh', refreshToken);
  await services.database
    .transaction()
    .execute((transaction) => revokeAuthSession(transaction, uid, sid));
}
