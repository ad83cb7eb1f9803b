import type { ResetPasswordRequest } from '@relais/contracts';

import { InvalidFieldError } from '../../http/errors';
import type { Services } from '../../services';
import { revokeAllAuthSessions } from './auth-sessions';
import { checkEmailCode } from './email-codes';
import { hashPassword } from './passwords';
import { findActiveUserId } from './request-password-reset';

export type PasswordCodePurpose = 'password_reset' | 'invitation';

/** Sets the password of the user who proves that they received the mail of `purpose`. */
export async function resetPassword(
  services: Services,
  purpose: PasswordCodePurpose,
  { linkToken, email = '', code = '', phone, password }: ResetPasswordRequest,
): Promise<void> {
  const { database, clock } = services;
  const proof = linkToken
    ? { linkToken }
    : { userId: await findActiveUserId(database, email), code };
  const { userId, consumeCode } = await checkEmailCode(services, purpose, proof);

  const user = await database
    .selectFrom('users')
    .select(['phone', 'emailVerifiedAt'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  // An unverified address may be a stranger's, so the mailbox alone proves nothing.
  if (purpose === 'password_reset' && !user.emailVerifiedAt && phone !== user.phone) {
    throw new InvalidFieldError(
      { path: 'phone', code: phone ? 'phone_mismatch' : 'phone_required' },
      'phone must match the account because its email is unverified',
    );
  }

  const passwordHash = await hashPassword(password);
  await database.transaction().execute(async (transaction) => {
    await consumeCode(transaction);
    await transaction
      .updateTable('users')
      .set({ passwordHash, emailVerifiedAt: user.emailVerifiedAt ?? clock.getCurrentTime() })
      .where('id', '=', userId)
      .execute();
    await revokeAllAuthSessions(transaction, userId);
  });
}
