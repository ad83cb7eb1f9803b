import { focusManager } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import type { Clock } from '../services/app-services';
import type { AuthSession } from './auth-session';
import type { Preferences } from './preferences';

const BACKGROUND_TIMEOUT_MS = 60_000;

/** `covered` hides the content of an app that is in the background and not locked yet. */
type AppLockStatus = 'unlocked' | 'covered' | 'locked';

export interface AppLock {
  store: StoreApi<{ status: AppLockStatus }>;
  stopListening: () => void;
}

/** Locks a restored session, and a session that returns after BACKGROUND_TIMEOUT_MS. */
export function createAppLock(
  clock: Clock,
  authSession: AuthSession,
  preferences: StoreApi<Preferences>,
): AppLock {
  function isLockEnabled(): boolean {
    const { status, user } = authSession.store.getState();
    return status === 'signed_in' && user?.id === preferences.getState().appLockUserId;
  }

  const store = createStore<{ status: AppLockStatus }>(() => ({
    status: isLockEnabled() ? 'locked' : 'unlocked',
  }));
  let coveredAtMs = 0;

  function handleFocusChange(isFocused: boolean): void {
    const { status } = store.getState();
    const currentTimeMs = clock.getCurrentTime().getTime();
    if (!isFocused && status === 'unlocked' && isLockEnabled()) {
      coveredAtMs = currentTimeMs;
      store.setState({ status: 'covered' });
    }
    if (isFocused && status === 'covered') {
      // The absolute value also locks after the phone's clock was set back.
      const hasTimedOut = Math.abs(currentTimeMs - coveredAtMs) >= BACKGROUND_TIMEOUT_MS;
      store.setState({ status: hasTimedOut ? 'locked' : 'unlocked' });
    }
  }

  const subscriptions = [
    focusManager.subscribe(handleFocusChange),
    authSession.store.subscribe(({ status }) => {
      if (status !== 'signed_in') store.setState({ status: 'unlocked' });
    }),
  ];
  return { store, stopListening: () => subscriptions.forEach((unsubscribe) => unsubscribe()) };
}
