import type { Credentials, Role } from '@relais/contracts';
import { sql } from 'kysely';

import { HttpError } from '../../http/errors';
import type { Services } from '../../services';
import { limitFailedAttempts } from '../rate-limits/enforce-rate-limits';
import { verifyPassword } from './passwords';

export interface VerifiedUser {
  id: string;
  role: Role;
  email: string;
  hasTotp: boolean;
}

/** Selects, from `users`, whether the user has a confirmed TOTP secret. */
export const HAS_TOTP_COLUMN = sql<boolean>`exists(
  select from totp_credentials where user_id = users.id and last_used_step is not null
)`.as('hasTotp');

/** Checks the first factor, under the sign-in rate limits. */
export function verifyCredentials(
  services: Services,
  { email, password }: Credentials,
  ipAddress: string,
): Promise<VerifiedUser> {
  const keys = {
    failedSignInByEmailAndIp: `${email} ${ipAddress}`,
    failedSignInByEmail: email,
    failedSignInByIp: ipAddress,
  };
  return limitFailedAttempts(services, keys, async () => {
    const user = await services.database
      .selectFrom('users')
      .select(['id', 'role', 'passwordHash', HAS_TOTP_COLUMN])
      .where('email', '=', email)
      .where('deactivatedAt', 'is', null)
      .executeTakeFirst();
    const isPasswordValid = await verifyPassword(user?.passwordHash, password);
    if (!user || !isPasswordValid)
      throw new HttpError(401, 'invalid_credentials', 'email and password match no active user');
    return { id: user.id, role: user.role, hasTotp: user.hasTotp, email };
  });
}
