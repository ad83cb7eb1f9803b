import type { ChangePasswordRequest } from '@relais/contracts';

import type { Services } from '../../services';
import { revokeAllAuthSessions } from '../auth/auth-sessions';
import type { AuthenticatedUser } from '../auth/authenticate-user';
import { assertPassword, hashPassword } from '../auth/passwords';

export async function changePassword(
  services: Services,
  { id: userId, authSessionId }: AuthenticatedUser,
  { currentPassword, newPassword }: ChangePasswordRequest,
): Promise<void> {
  await assertPassword(services, userId, currentPassword, 'currentPassword');
  const passwordHash = await hashPassword(newPassword);
  await services.database.transaction().execute(async (transaction) => {
    await transaction.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    await transaction
      .deleteFrom('emailCodes')
      .where('userId', '=', userId)
      .where('purpose', '=', 'password_reset')
      .execute();
    await revokeAllAuthSessions(transaction, userId, authSessionId);
  });
}
