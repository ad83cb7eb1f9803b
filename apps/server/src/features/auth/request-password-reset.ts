import type { Database } from '../../database/create-database';
import type { Services } from '../../services';
import { sendEmailCode } from './email-codes';

/** In a transaction, the row lock keeps the email from changing before the commit. */
export async function findActiveUserId(database: Database, email: string): Promise<string | null> {
  const user = await database
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .where('deactivatedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return user?.id ?? null;
}

export function requestPasswordReset(services: Services, email: string): Promise<void> {
  return services.database.transaction().execute(async (transaction) => {
    const userId = await findActiveUserId(transaction, email);
    if (!userId) return;
    const { passwordHash } = await transaction
      .selectFrom('users')
      .select('passwordHash')
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    // Only an invitation sets a first password, so an expired one cannot be bypassed.
    if (passwordHash) await sendEmailCode(services, transaction, userId, 'password_reset');
  });
}
