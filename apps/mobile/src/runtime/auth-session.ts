import type { ApiClient, AuthResult, User } from '@relais/contracts';
import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTokenManager, type TokenManager, type Tokens } from '../api/auth-tokens';
import { createAppClient } from '../api/create-app-client';
import { readJson } from '../offline/read-json';
import type { AppServices } from '../services/app-services';
import { deleteUserData, openUserScope, type UserScope } from './open-user-scope';
import { addPendingRevocation, sendPendingRevocations } from './pending-revocations';

export const TOKENS_KEY = 'auth-tokens';
export const USER_KEY = 'auth-user';

export interface AuthSessionState {
  status: 'signed_out' | 'signed_in' | 'expired';
  /** `user` and `scope` keep their last value after the session ends, while its screens unmount. */
  user: User | null;
  scope: UserScope | null;
  apiClient: ApiClient;
}

/** The signed-in user of this device. */
export class AuthSession {
  readonly store: StoreApi<AuthSessionState>;
  private tokenManager: TokenManager | undefined;

  constructor(
    private readonly services: AppServices,
    private readonly queryClient: QueryClient,
  ) {
    this.store = createStore<AuthSessionState>(() => ({
      status: 'signed_out',
      user: null,
      scope: null,
      apiClient: createAppClient(services),
    }));
  }

  /** Resumes the stored session without a request, so the app opens offline. */
  async restoreSession(): Promise<void> {
    const [tokens, user] = await Promise.all([
      readJson<Tokens>(this.services.secureStore, TOKENS_KEY),
      readJson<User>(this.services.localStore, USER_KEY),
    ]);
    if (tokens && user) await this.openSession({ ...tokens, user });
  }

  async startSession(authResult: AuthResult): Promise<void> {
    await this.saveAuthResult(authResult);
    await this.openSession(authResult);
  }

  async updateUser(user: User): Promise<void> {
    const state = this.store.getState();
    if (state.status !== 'signed_in' || state.user?.id !== user.id) return;
    this.store.setState({ user });
    await this.services.localStore.setItem(USER_KEY, JSON.stringify(user));
  }

  /** Deletes the user's cache, queue and files. It works offline. */
  async signOut(): Promise<void> {
    const { user } = this.store.getState();
    if (!user || !this.tokenManager) return;
    await addPendingRevocation(this.services, this.tokenManager.closeTokens().refreshToken);
    await this.endSession('signed_out');
    await deleteUserData(this.services, user.id);
    void sendPendingRevocations(this.services);
  }

  /** Stops the session's requests, socket and queue. Stored data stays. */
  stopActivity(): void {
    this.tokenManager?.closeTokens();
    this.store.getState().scope?.closeScope();
  }

  private async saveAuthResult({ accessToken, refreshToken, user }: AuthResult): Promise<void> {
    await this.services.secureStore.setItem(
      TOKENS_KEY,
      JSON.stringify({ accessToken, refreshToken }),
    );
    await this.services.localStore.setItem(USER_KEY, JSON.stringify(user));
  }

  private async openSession({ user, ...tokens }: AuthResult): Promise<void> {
    this.tokenManager = createTokenManager(this.services, tokens, {
      onRefreshed: (authResult) => this.saveAuthResult(authResult),
      // The cache and the queue stay on disk until this user signs in again.
      onExpired: () => this.endSession('expired'),
    });
    const scope = await openUserScope(
      this.services,
      this.queryClient,
      user.id,
      this.tokenManager.authorizeRequest,
    );
    this.store.setState({ status: 'signed_in', user, scope, apiClient: scope.apiClient });
  }

  private async endSession(status: 'signed_out' | 'expired'): Promise<void> {
    this.stopActivity();
    this.store.setState({ status });
    await this.services.secureStore.removeItem(TOKENS_KEY);
    await this.services.localStore.removeItem(USER_KEY);
  }
}
