import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Leaves out messages, in which PostgreSQL, SMTP servers and JSON parsers quote user data. */
export function describeError(error: unknown): object | undefined {
  if (!error) {
    return undefined;
  }
  const { name, code, message, stack, cause } = error as NodeJS.ErrnoException;
  return {
    name,
    code,
    frames: stack?.replace(message, '').match(/(?<=^ {4}at ).+/gm),
    cause: describeError(cause),
  };
}

/** Logs the route's pattern and never the URL, which can hold an invite code. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.on('finish', () => {
      logger.info(
        {
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startMs),
        },
        'Request completed',
      );
    });
    next();
  };
}
