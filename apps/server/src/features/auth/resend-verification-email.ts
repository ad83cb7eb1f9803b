import type { Transaction } from '../../database/create-database';
import { ConflictError } from '../../http/errors';
import type { Services } from '../../services';
import { enforceRateLimits } from '../rate-limits/enforce-rate-limits';
import { sendEmailCode } from './email-codes';

export async function lockUnverifiedUser(transaction: Transaction, userId: string): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('emailVerifiedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(
      () => new ConflictError('email_already_verified', `User ${userId} has a verified email`),
    );
}

export async function resendVerificationEmail(services: Services, userId: string): Promise<void> {
  await enforceRateLimits(services, { codeRequestByAccount: userId });
  await services.database.transaction().execute(async (transaction) => {
    await lockUnverifiedUser(transaction, userId);
    await sendEmailCode(services, transaction, userId, 'verification');
  });
}
