import type { ErrorRequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { ERROR_STATUSES } from '../../../contract/errors';
import { HttpError } from './httpError';
import { describeError } from './logging';

/** Express and its body parsers set `status` on the errors that a malformed request causes. */
function toHttpError(error: Error & { status?: number; limit?: number }): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  if (error.status === 413) {
    return new HttpError('payload_too_large', `body must be at most ${error.limit} bytes`);
  }
  if (error.status && error.status < 500) {
    return new HttpError('invalid_request', error.message);
  }
  return new HttpError('internal_error', 'Unexpected server error', { cause: error });
}

export function createErrorHandler(
  logger: Logger,
  sendBody: (response: Response, error: HttpError) => void,
): ErrorRequestHandler {
  return (thrownError, _request, response, next) => {
    if (response.headersSent) {
      return next(thrownError);
    }
    const error = toHttpError(thrownError);
    const status = ERROR_STATUSES[error.code];
    if (status >= 500) {
      logger.error({ error: describeError(error) }, error.message);
    }
    if (error.retryAfterSeconds !== undefined) {
      response.setHeader('Retry-After', error.retryAfterSeconds);
    }
    sendBody(response.status(status), error);
  };
}
