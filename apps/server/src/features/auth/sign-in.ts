import type { AuthResult, SignInRequest } from '@relais/contracts';

import { HttpError } from '../../http/errors';
import type { Services } from '../../services';
import { createAuthSession } from './auth-sessions';
import { verifyPassword } from './passwords';

export async function signIn(
  services: Services,
  { email, password, deviceName }: SignInRequest,
): Promise<AuthResult> {
  const user = await services.database
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .where('deactivatedAt', 'is', null)
    .executeTakeFirst();
  const isPasswordValid = await verifyPassword(user?.passwordHash, password);
  if (!user || !isPasswordValid)
    throw new HttpError(401, 'invalid_credentials', 'email and password match no active user');
  return services.database
    .transaction()
    .execute((transaction) => createAuthSession(services, transaction, user.id, deviceName));
}
