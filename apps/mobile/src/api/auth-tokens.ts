import { apiRoutes, hasErrorCode, sendApiRequest, type AuthResult } from '@relais/contracts';

import type { AppServices } from '../services/app-services';
import { createUnauthenticatedError } from './create-unauthenticated-error';

export type Tokens = Pick<AuthResult, 'accessToken' | 'refreshToken'>;

/** Sends a request with the access token; after a 401, refreshes the token and sends it again. */
export type Authorizer = <Result>(
  sendRequest: (accessToken: string) => Promise<Result>,
) => Promise<Result>;

interface TokenHandlers {
  onRefreshed: (authResult: AuthResult) => Promise<void>;
  /** The server refused the refresh token. A timeout or a 5xx never calls this. */
  onExpired: () => Promise<void>;
}

export interface TokenManager {
  authorizeRequest: Authorizer;
  /** Makes every later request fail with 401, and returns the last tokens. */
  closeTokens: () => Tokens;
}

/** Holds the tokens of one authSession, so a request never continues under another user's. */
export function createTokenManager(
  services: Pick<AppServices, 'apiUrl' | 'fetch'>,
  initialTokens: Tokens,
  { onRefreshed, onExpired }: TokenHandlers,
): TokenManager {
  let tokens = initialTokens;
  let pendingRefresh: Promise<void> | undefined;
  let isClosed = false;

  function getTokens(): Tokens {
    if (isClosed) throw createUnauthenticatedError('The authSession has ended');
    return tokens;
  }

  async function refreshTokens(): Promise<void> {
    const body = { refreshToken: getTokens().refreshToken };
    try {
      const authResult = (await sendApiRequest(services, apiRoutes.refreshTokens, {
        body,
      })) as AuthResult;
      // Saved before use: once the new refresh token is used, the stored one is invalid.
      if (!isClosed) await onRefreshed(authResult);
      tokens = authResult;
    } catch (error) {
      if (hasErrorCode(error, 'unauthenticated') && !isClosed) await onExpired();
      throw error;
    }
  }

  return {
    async authorizeRequest(sendRequest) {
      const usedTokens = getTokens();
      try {
        return await sendRequest(usedTokens.accessToken);
      } catch (error) {
        if (!hasErrorCode(error, 'unauthenticated')) throw error;
        if (tokens === usedTokens) {
          pendingRefresh ??= refreshTokens().finally(() => (pendingRefresh = undefined));
          await pendingRefresh;
        }
        return sendRequest(getTokens().accessToken);
      }
    },
    closeTokens() {
      isClosed = true;
      return tokens;
    },
  };
}
