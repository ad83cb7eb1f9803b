import { isRetryableError } from '@relais/contracts';

import { createAppClient } from '../api/create-app-client';
import { readJson } from '../offline/read-json';
import type { AppServices } from '../services/app-services';

// A sign-out made offline reaches the server later, which ends that authSession's pushes.
const PENDING_REVOCATIONS_KEY = 'pending-revocations';

async function loadRefreshTokens({ localStore }: AppServices): Promise<string[]> {
  return (await readJson<string[]>(localStore, PENDING_REVOCATIONS_KEY)) ?? [];
}

export async function addPendingRevocation(
  services: AppServices,
  refreshToken: string,
): Promise<void> {
  await services.localStore.setItem(
    PENDING_REVOCATIONS_KEY,
    JSON.stringify([...(await loadRefreshTokens(services)), refreshToken]),
  );
}

export async function sendPendingRevocations(services: AppServices): Promise<void> {
  for (const refreshToken of await loadRefreshTokens(services)) {
    try {
      await createAppClient(services).signOut({ body: { refreshToken } });
    } catch (error) {
      if (isRetryableError(error)) return;
    }
    const remainingTokens = (await loadRefreshTokens(services)).filter(
      (token) => token !== refreshToken,
    );
    await services.localStore.setItem(PENDING_REVOCATIONS_KEY, JSON.stringify(remainingTokens));
  }
}
