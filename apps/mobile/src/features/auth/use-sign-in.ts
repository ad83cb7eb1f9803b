import type { SignInRequest } from '@relais/contracts';

import { useApiClient, useServices } from '../../runtime/use-services';

export function useSignIn(): (credentials: SignInRequest) => Promise<void> {
  const { authSession, deviceName } = useServices();
  const apiClient = useApiClient();
  return async (credentials) =>
    authSession.startSession(await apiClient.signIn({ body: { ...credentials, deviceName } }));
}
