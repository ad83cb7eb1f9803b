import type { CorrectEmailRequest } from '@relais/contracts';

import type { Services } from '../../services';
import { enforceRateLimits } from '../rate-limits/enforce-rate-limits';
import { sendEmailCode } from './email-codes';
import { rethrowEmailConflict } from './email-conflict';
import { assertPassword } from './passwords';
import { lockUnverifiedUser } from './resend-verification-email';

export async function correctEmail(
  services: Services,
  userId: string,
  { email, password }: CorrectEmailRequest,
): Promise<void> {
  await assertPassword(services, userId, password);
  await enforceRateLimits(services, { codeRequestByAccount: userId });
  await services.database.transaction().execute(async (transaction) => {
    await lockUnverifiedUser(transaction, userId);
    await transaction
      .updateTable('users')
      .set({ email })
      .where('id', '=', userId)
      .execute()
      .catch(rethrowEmailConflict);
    // The previous address may be a stranger's: every code and link sent there stops working.
    await transaction.deleteFrom('emailCodes').where('userId', '=', userId).execute();
    await sendEmailCode(services, transaction, userId, 'verification');
  });
}
