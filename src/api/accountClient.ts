import type { Account, SignInRequest } from '../../contract/account';
import { accountSchema, sessionSchema } from '../../contract/schemas/account';
import { emptyResponseSchema } from '../../contract/schemas/common';
import type { TokenStorage } from '../platform/storage';
import { clearTokenIfCurrent } from './clearTokenIfCurrent';
import { LONG_TIMEOUT_MS, type HttpClient } from './httpClient';

export interface AccountClient {
  requestSignInCode(email: string): Promise<void>;
  /** Stores the session's token. Rejects with `invalid_code` for a wrong or expired code. */
  signIn(request: SignInRequest): Promise<Account>;
  setDisplayName(displayName: string): Promise<Account>;
  /** Clears the stored token, and resolves even when the server cannot revoke it. */
  signOut(): Promise<void>;
  /**
   * Deletes the account that `token` belongs to, by default the signed-in one, with its challenge
   * rows. An expired token is accepted, so `unauthorized` means that it is already deleted.
   */
  deleteAccount(token?: string): Promise<void>;
}

export function createAccountClient(http: HttpClient, tokenStorage: TokenStorage): AccountClient {
  return {
    requestSignInCode: email =>
      http.sendRequest({
        method: 'POST',
        path: '/sign-in-codes',
        body: { email },
        responseSchema: emptyResponseSchema,
        timeoutMs: LONG_TIMEOUT_MS,
      }),

    async signIn(request) {
      const { token, account } = await http.sendRequest({
        method: 'POST',
        path: '/sessions',
        body: request,
        responseSchema: sessionSchema,
      });
      await tokenStorage.setToken(token);
      return account;
    },

    setDisplayName: displayName =>
      http.sendRequest({
        method: 'PATCH',
        path: '/account',
        body: { displayName },
        responseSchema: accountSchema,
      }),

    async signOut() {
      try {
        await http.sendRequest({
          method: 'DELETE',
          path: '/sessions/current',
          responseSchema: emptyResponseSchema,
        });
      } catch {
        // The phone holds the token's only copy, so clearing it also ends the session.
      }
      await tokenStorage.clearToken();
    },

    async deleteAccount(token) {
      await http.sendRequest({
        method: 'DELETE',
        path: '/account',
        responseSchema: emptyResponseSchema,
        token,
      });
      await (token ? clearTokenIfCurrent(tokenStorage, token) : tokenStorage.clearToken());
    },
  };
}
