import { hash, verify } from '@node-rs/argon2';

import { InvalidFieldError } from '../../http/errors';
import type { Services } from '../../services';
import { limitFailedAttempts } from '../rate-limits/enforce-rate-limits';

/** Argon2id with a random salt. NFC makes an accented password independent of the keyboard. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFC'));
}

export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFC'));
  // Equal work for an unknown email keeps the response time from revealing it.
  await hashPassword(password);
  return false;
}

/** Confirms a sensitive action. The error points at the request field `fieldPath`. */
export function assertPassword(
  services: Services,
  userId: string,
  password: string,
  fieldPath = 'password',
): Promise<void> {
  return limitFailedAttempts(services, { failedPasswordByUser: userId }, async () => {
    const { passwordHash } = await services.database
      .selectFrom('users')
      .select('passwordHash')
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    if (!(await verifyPassword(passwordHash, password))) {
      throw new InvalidFieldError(
        { path: fieldPath, code: 'wrong_password' },
        `${fieldPath} does not match user ${userId}`,
      );
    }
  });
}
