import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createQueryClient } from '../api/query-client';
import { createI18n } from '../i18n/create-i18n';
import type { AppServices } from '../services/app-services';
import { createAppLock, type AppLock } from './app-lock';
import { AuthSession } from './auth-session';
import { sendPendingRevocations } from './pending-revocations';
import { loadPreferences, type Preferences } from './preferences';

interface Toast {
  message: string;
  tone: 'success' | 'danger';
}

/** The handed-in services, and the long-lived state built on them. */
export interface AppRuntime extends AppServices {
  authSession: AuthSession;
  appLock: AppLock;
  preferences: StoreApi<Preferences>;
  toasts: StoreApi<{ toast: Toast | null }>;
  /** Counts finished form submissions, after which a scroll view reveals its invalid field. */
  formSubmissions: StoreApi<{ submissionCount: number }>;
  queryClient: QueryClient;
  i18n: I18n;
  stopRuntime: () => void;
}

export async function createAppRuntime(services: AppServices): Promise<AppRuntime> {
  onlineManager.setEventListener((setOnline) => services.connectivity.addListener(setOnline));
  focusManager.setEventListener((setFocused) => {
    // iOS reports `inactive` under a permission dialog, while the app is still in use.
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  });

  const queryClient = createQueryClient();
  const authSession = new AuthSession(services, queryClient);
  const [preferences] = await Promise.all([
    loadPreferences(services.localStore),
    authSession.restoreSession(),
  ]);
  const getLocale = (): string => preferences.getState().locale ?? services.getDeviceLocale();
  const i18n = await createI18n(getLocale());

  function updateLanguage(): void {
    if (i18n.language !== getLocale()) void i18n.changeLanguage(getLocale());
  }

  const appLock = createAppLock(services.clock, authSession, preferences);
  const subscriptions = [
    appLock.stopListening,
    preferences.subscribe(updateLanguage),
    focusManager.subscribe(updateLanguage),
    onlineManager.subscribe(() => void sendPendingRevocations(services)),
  ];
  void sendPendingRevocations(services);

  return {
    ...services,
    authSession,
    appLock,
    preferences,
    toasts: createStore<{ toast: Toast | null }>(() => ({ toast: null })),
    formSubmissions: createStore(() => ({ submissionCount: 0 })),
    queryClient,
    i18n,
    stopRuntime() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      authSession.stopActivity();
      queryClient.clear();
    },
  };
}
