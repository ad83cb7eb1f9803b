import { createApiClient, NetworkError, sendApiRequest, type ApiClient } from '@relais/contracts';
import { onlineManager } from '@tanstack/react-query';

import type { AppServices } from '../services/app-services';
import type { Authorizer } from './auth-tokens';

/** The phone reports no connection, so the request was not sent. */
export class OfflineError extends NetworkError {}

export function assertOnline(): void {
  if (!onlineManager.isOnline()) throw new OfflineError('The device has no network connection');
}

/** Without `authorizeRequest`, the client is anonymous. */
export function createAppClient(
  { apiUrl, fetch }: Pick<AppServices, 'apiUrl' | 'fetch'>,
  authorizeRequest?: Authorizer,
): ApiClient {
  return createApiClient(async (route, input) => {
    assertOnline();
    const sendRequest = (accessToken?: string): Promise<unknown> =>
      sendApiRequest({ apiUrl, fetch, accessToken }, route, input);
    return authorizeRequest && !route.allowedRoles.includes('anonymous')
      ? authorizeRequest(sendRequest)
      : sendRequest();
  });
}
