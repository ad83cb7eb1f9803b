import type { AppConfig, Locale } from '@relais/contracts';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '../services/app-services';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

/** State of this device that outlives a sign-out. */
export interface Preferences {
  /** Null follows the phone's language. */
  locale: Locale | null;
  appearance: (typeof APPEARANCES)[number];
  hasRequestedPushPermission: boolean;
  /** The user who turned the biometric lock on. */
  appLockUserId: string | null;
  /** The last answer of `/v1/config`. */
  appConfig: AppConfig | null;
}

const DEFAULT_PREFERENCES: Preferences = {
  locale: null,
  appearance: 'system',
  hasRequestedPushPermission: false,
  appLockUserId: null,
  appConfig: null,
};

export async function loadPreferences(localStore: KeyValueStore): Promise<StoreApi<Preferences>> {
  const store = createStore<Preferences>()(
    persist(() => DEFAULT_PREFERENCES, {
      name: 'preferences',
      version: 1,
      storage: createJSONStorage(() => localStore),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
