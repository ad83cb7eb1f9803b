import type { ApiClient, User } from '@relais/contracts';
import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AuthSessionState } from './auth-session';
import type { AppRuntime } from './create-app-runtime';
import type { UserScope } from './open-user-scope';

export const ServicesContext = createContext<AppRuntime | null>(null);

export function useServices(): AppRuntime {
  const runtime = use(ServicesContext);
  if (!runtime) throw new Error('useServices was called outside AppProviders');
  return runtime;
}

export function useAuthSession<Value>(selectValue: (state: AuthSessionState) => Value): Value {
  return useStore(useServices().authSession.store, selectValue);
}

export function useApiClient(): ApiClient {
  return useAuthSession((state) => state.apiClient);
}

export function useCurrentUser(): User {
  const user = useAuthSession((state) => state.user);
  if (!user) throw new Error('useCurrentUser was called outside a signed-in route');
  return user;
}

export function useUserScope(): UserScope {
  const scope = useAuthSession((state) => state.scope);
  if (!scope) throw new Error('useUserScope was called outside a signed-in route');
  return scope;
}
