import type { ServerErrorCode } from '../../contract/errors';

/** `cancelled` means that the caller aborted the request through its `AbortSignal`. */
export type ApiErrorCode =
  ServerErrorCode | 'network' | 'timeout' | 'cancelled' | 'invalid_response';

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message = `API request failed with code ${code}`) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}
