import { errorResponseSchema, type Schema } from '../../contract/schemas/common';
import type { Clock } from '../platform/device';
import type { TokenStorage } from '../platform/storage';
import { ApiError } from './apiError';
import { clearTokenIfCurrent } from './clearTokenIfCurrent';

const DEFAULT_TIMEOUT_MS = 10_000;
/** For requests during which the server waits for its model, mail server or an app store. */
export const LONG_TIMEOUT_MS = 30_000;

export interface HttpClientOptions {
  /** The server's origin, without a trailing slash. */
  baseUrl: string;
  tokenStorage: TokenStorage;
  clock: Clock;
}

interface HttpRequest<Result> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  responseSchema: Schema<Result>;
  body?: object;
  timeoutMs?: number;
  signal?: AbortSignal;
  /** Sent in place of the stored token. */
  token?: string;
}

interface HttpResponse {
  status: number;
  text: string;
}

export interface HttpClient {
  /** Rejects with an `ApiError`. */
  sendRequest<Result>(request: HttpRequest<Result>): Promise<Result>;
}

function parseResponse<Result>({ status, text }: HttpResponse, schema: Schema<Result>): Result {
  try {
    return schema.parse(status === 204 ? undefined : JSON.parse(text));
  } catch {
    throw new ApiError('invalid_response', `Response with status ${status} has an invalid body`);
  }
}

export function createHttpClient({ baseUrl, tokenStorage, clock }: HttpClientOptions): HttpClient {
  async function fetchResponse(
    { method, path, body, timeoutMs = DEFAULT_TIMEOUT_MS, signal }: HttpRequest<unknown>,
    token: string | null,
  ): Promise<HttpResponse> {
    if (signal?.aborted) {
      throw new ApiError('cancelled');
    }
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const cancelTimer = clock.setTimer(timeoutMs, abortRequest);
    signal?.addEventListener('abort', abortRequest);

    try {
      const response = await fetch(`${baseUrl}/v1${path}`, {
        method,
        headers: {
          ...(body && { 'Content-Type': 'application/json' }),
          ...(token && { Authorization: `Bearer ${token}` }),
        },
        body: JSON.stringify(body),
        signal: controller.signal,
      });
      return { status: response.status, text: await response.text() };
    } catch {
      if (signal?.aborted) {
        throw new ApiError('cancelled');
      }
      throw controller.signal.aborted
        ? new ApiError('timeout', `${method} ${path} exceeded timeoutMs ${timeoutMs}`)
        : new ApiError('network', `${method} ${path} could not reach ${baseUrl}`);
    } finally {
      cancelTimer();
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  return {
    async sendRequest(request) {
      const token = request.token ?? (await tokenStorage.getToken());
      const response = await fetchResponse(request, token);
      if (response.status < 400) {
        return parseResponse(response, request.responseSchema);
      }
      if (response.status === 401 && token) {
        await clearTokenIfCurrent(tokenStorage, token);
      }
      const { error } = parseResponse(response, errorResponseSchema);
      throw new ApiError(error.code, error.message);
    },
  };
}
