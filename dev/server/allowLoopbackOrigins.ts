import type { RequestHandler } from 'express';

const LOOPBACK_ORIGIN_PATTERN =
  /^http:\/\/([\w-]+\.localhost|localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** The browser preview runs on another port, so it needs CORS. Phones do not. */
export const allowLoopbackOrigins: RequestHandler = (request, response, next) => {
  const { origin } = request.headers;
  if (!origin || !LOOPBACK_ORIGIN_PATTERN.test(origin)) {
    return next();
  }
  response.set({
    'Access-Control-Allow-Origin': origin,
    'Access-Control-Allow-Methods': 'GET, POST, PUT, PATCH, DELETE',
    'Access-Control-Allow-Headers': 'Authorization, Content-Type',
    Vary: 'Origin',
  });
  return request.method === 'OPTIONS' ? response.status(204).end() : next();
};
