import {
  SIGN_IN_CODE_LIFETIME_MIN,
  type Account,
  type SignInRequest,
} from '../../../contract/account';
import type { AccountClient } from '../../../src/api/accountClient';
import { ApiError } from '../../../src/api/apiError';
import { clearTokenIfCurrent } from '../../../src/api/clearTokenIfCurrent';
import { MINUTE_MS } from '../../../src/domain/dates';
import { FakeClient } from './FakeClient';

export class FakeAccountClient extends FakeClient implements AccountClient {
  /** Seeds a signed-in session for a user from `backend.addUser`, without a code. */
  async signInAs(user: Account): Promise<void> {
    await this.tokenStorage.setToken(this.backend.addSession(user.id));
  }

  requestSignInCode(email: string): Promise<void> {
    return this.handleRequest('requestSignInCode', { email }, () => {
      const code = String(Math.floor(100_000 + Math.random() * 900_000));
      const sentAtMs = this.clock.getNowMs();
      this.backend.state.sentCodes.unshift({ email, code, sentAtMs, isUsed: false });
    });
  }

  signIn({ email, code }: SignInRequest): Promise<Account> {
    return this.handleRequest('signIn', { email, code }, async () => {
      const { sentCodes, usersById } = this.backend.state;
      const latest = sentCodes.find(sentCode => sentCode.email === email);
      const oldestValidMs = this.clock.getNowMs() - SIGN_IN_CODE_LIFETIME_MIN * MINUTE_MS;
      if (latest?.code !== code || latest.isUsed || latest.sentAtMs <= oldestValidMs) {
        throw new ApiError('invalid_code');
      }
      latest.isUsed = true;
      const user =
        Object.values(usersById).find(candidate => candidate.email === email) ??
        this.backend.addUser({ email });
      await this.signInAs(user);
      return user;
    });
  }

  setDisplayName(displayName: string): Promise<Account> {
    return this.handleUserRequest('setDisplayName', { displayName }, user => {
      user.displayName = displayName;
      return user;
    });
  }

  async signOut(): Promise<void> {
    this.requests.push({ name: 'signOut', body: null });
    await this.tokenStorage.clearToken();
  }

  deleteAccount(explicitToken?: string): Promise<void> {
    return this.handleRequest('deleteAccount', null, async () => {
      const token = explicitToken ?? (await this.tokenStorage.getToken());
      if (token) {
        await clearTokenIfCurrent(this.tokenStorage, token);
      }
      const user = this.backend.getUserByToken(token);
      for (const challenge of this.backend.listChallengesOfUser(user.id)) {
        this.backend.deleteParticipant(challenge, user.id, this.clock.getNowMs());
      }
      delete this.backend.state.usersById[user.id];
    });
  }
}
