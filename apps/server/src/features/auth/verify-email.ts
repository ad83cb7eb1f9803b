import { publishUserChange } from '../../live-events/publish-change';
import type { Services } from '../../services';
import { checkEmailCode, type EmailProof } from './email-codes';

export async function verifyEmail(services: Services, proof: EmailProof): Promise<void> {
  const { userId, consumeCode } = await checkEmailCode(services, 'verification', proof);
  await services.database.transaction().execute(async (transaction) => {
    await consumeCode(transaction);
    await transaction
      .updateTable('users')
      .set({ emailVerifiedAt: services.clock.getCurrentTime() })
      .where('id', '=', userId)
      .execute();
    await publishUserChange(transaction, userId, ['account', 'users']);
  });
}
