import { jwtDecode } from 'jwt-decode';
import { createStore } from 'zustand/vanilla';

import type { AccountScope, Credentials } from '@/shared/account';
import type { Adapters } from '@/shared/adapters';
import { Api, createHttpClient, type ApiFailure } from '@/shared/api';
import type { Language } from '@/shared/i18n';

const RESEND_DELAY_MS = 30_000;

export interface CodeRequest {
  email: string;
  resendAtMs: number;
}

export type SignOutReason = 'requested' | 'tokenRejected' | 'accountDeleted';

export interface AuthState {
  credentials: Credentials | null;
  /** Why the last sign-in of this process ended. */
  signOutReason: SignOutReason | null;
}

/**
 * Owns the token. The runtime opens and closes the account as `credentials` changes, and then
 * clears the stored token.
 */
export class AuthService {
  readonly store = createStore<AuthState>(() => ({ credentials: null, signOutReason: null }));
  readonly codeRequests = createStore<{ request: CodeRequest | null }>(() => ({ request: null }));
  private readonly api: Api;

  constructor(private readonly adapters: Pick<Adapters, 'http' | 'tokenStorage' | 'clock'>) {
    this.api = new Api(createHttpClient(adapters.http));
  }

  /** Reads the stored token, with no request. Rejects when the token storage is unreadable. */
  async restoreSignIn(): Promise<void> {
    const token = await this.adapters.tokenStorage.getToken();
    if (token === null) return;
    const userId = jwtDecode<{ sub: string }>(token).sub;
    this.store.setState({ credentials: { userId, token } });
  }

  /** Sends nothing when the last code went to `email` too recently for the server to allow another. */
  async requestCode(email: string, language: Language): Promise<void> {
    const { request } = this.codeRequests.getState();
    if (request?.email === email && this.adapters.clock.getTimeMs() < request.resendAtMs) return;
    await this.api.requestCode({ email, language });
    const resendAtMs = this.adapters.clock.getTimeMs() + RESEND_DELAY_MS;
    this.codeRequests.setState({ request: { email, resendAtMs } });
  }

  async verifyCode(email: string, code: string): Promise<void> {
    const { token, userId } = await this.api.verifyCode({ email, code });
    await this.adapters.tokenStorage.setToken(token);
    this.store.setState({ credentials: { userId, token }, signOutReason: null });
  }

  /** Signs out at once, offline too, and revokes the token if the server can be reached. */
  signOut({ api }: AccountScope): void {
    this.endSignIn('requested');
    api.signOut().catch(() => undefined);
  }

  async deleteAccount({ api }: AccountScope): Promise<void> {
    await api.deleteAccount();
    this.endSignIn('accountDeleted');
  }

  /** Handles a 401 for `token`. A late 401 for an earlier token is ignored. */
  rejectToken(token: string, { code }: ApiFailure): void {
    if (token !== this.store.getState().credentials?.token) return;
    this.endSignIn(code === 'account_deleted' ? 'accountDeleted' : 'tokenRejected');
  }

  /** If this fails, the next launch gets a 401 for the revoked token and clears it then. */
  async clearStoredToken(): Promise<void> {
    if (this.store.getState().credentials) return;
    await this.adapters.tokenStorage.clearToken().catch(() => undefined);
  }

  private endSignIn(signOutReason: SignOutReason): void {
    if (!this.store.getState().credentials) return;
    this.codeRequests.setState({ request: null });
    this.store.setState({ credentials: null, signOutReason });
  }
}
