import type { AuthResult, SignInRequest } from '@relais/contracts';

import type { Services } from '../../services';
import { createAuthSession } from './auth-sessions';
import { assertSecondFactor } from './totp';
import { verifyCredentials } from './verify-credentials';

export async function signIn(
  services: Services,
  request: SignInRequest,
  ipAddress: string,
): Promise<AuthResult> {
  const user = await verifyCredentials(services, request, ipAddress);
  await assertSecondFactor(services, user, request.totpCode);
  return services.database
    .transaction()
    .execute((transaction) =>
      createAuthSession(services, transaction, user.id, request.deviceName),
    );
}
