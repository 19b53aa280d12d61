import type { ServerErrorCode } from '../../../contract/errors';

interface HttpErrorOptions extends ErrorOptions {
  retryAfterSeconds?: number;
}

/** `message` is sent to the client. With a 5xx status it is also logged, so it holds no user data. */
export class HttpError extends Error {
  readonly code: ServerErrorCode;
  readonly retryAfterSeconds?: number;

  constructor(code: ServerErrorCode, message: string, options?: HttpErrorOptions) {
    super(message, options);
    this.name = 'HttpError';
    this.code = code;
    this.retryAfterSeconds = options?.retryAfterSeconds;
  }
}
