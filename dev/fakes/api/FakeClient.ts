import type { Account } from '../../../contract/account';
import { ApiError, type ApiErrorCode } from '../../../src/api/apiError';
import type { Clock, NetworkStatus } from '../../../src/platform/device';
import type { TokenStorage } from '../../../src/platform/storage';
import type { FakeBackend } from './FakeBackend';

export interface FakeClientOptions {
  backend: FakeBackend;
  clock: Clock;
  networkStatus: NetworkStatus;
  tokenStorage: TokenStorage;
}

/** Records requests, and simulates the network for every fake client. */
export class FakeClient {
  /** Every call, oldest first, including those that failed. `name` is the client's method. */
  readonly requests: { name: string; body: unknown }[] = [];
  /** While set, every request fails with this code. */
  failureCode: ApiErrorCode | null = null;
  /** Responses wait this long on the clock. */
  delayMs = 0;

  protected readonly backend: FakeBackend;
  protected readonly clock: Clock;
  protected readonly tokenStorage: TokenStorage;
  private readonly networkStatus: NetworkStatus;

  constructor({ backend, clock, networkStatus, tokenStorage }: FakeClientOptions) {
    this.backend = backend;
    this.clock = clock;
    this.networkStatus = networkStatus;
    this.tokenStorage = tokenStorage;
  }

  protected async handleRequest<Result>(
    name: string,
    body: unknown,
    createResult: () => Result | Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result> {
    this.requests.push({ name, body });
    if (!(await this.networkStatus.isOnline())) {
      throw new ApiError('network');
    }
    if (this.delayMs > 0) {
      await new Promise<void>(resolve => {
        this.clock.setTimer(this.delayMs, resolve);
        signal?.addEventListener('abort', () => resolve());
      });
    }
    const failureCode = signal?.aborted ? 'cancelled' : this.failureCode;
    if (failureCode) {
      throw new ApiError(failureCode);
    }
    const result = await createResult();
    this.backend.notifyListeners();
    // A copy, as over HTTP: Redux freezes the objects that it receives.
    return result === undefined ? result : JSON.parse(JSON.stringify(result));
  }

  /** Like the real client, clears a token that the backend refuses. */
  protected handleUserRequest<Result>(
    name: string,
    body: unknown,
    createResult: (user: Account) => Result,
  ): Promise<Result> {
    return this.handleRequest(name, body, async () =>
      createResult(this.backend.getUserByToken(await this.tokenStorage.getToken())),
    ).catch(async (error: unknown) => {
      if (error instanceof ApiError && error.code === 'unauthorized') {
        await this.tokenStorage.clearToken();
      }
      throw error;
    });
  }
}
