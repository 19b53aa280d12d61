import { Pool, TypeOverrides, types } from 'pg';
import type { Logger } from 'pino';
import { describeError } from '../http/logging';

const DEFAULT_TIMEOUT_MS = 5000;

export function createPool(
  databaseUrl: string,
  logger: Logger,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Pool {
  // By default pg turns a DATE into midnight in the server's time zone, which shifts it in JSON.
  const typeOverrides = new TypeOverrides();
  typeOverrides.setTypeParser(types.builtins.DATE, date => date);

  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: timeoutMs,
    statement_timeout: timeoutMs,
    // Ends a query on an unresponsive connection, which PostgreSQL's own timeout cannot report.
    query_timeout: 2 * timeoutMs,
    types: typeOverrides,
  });

  // An `error` event without a listener ends the process. The pool listens only to idle clients.
  const logLostConnection = (error: Error) =>
    logger.warn({ error: describeError(error) }, 'Database connection lost');
  pool.on('error', logLostConnection);
  pool.on('acquire', client => client.on('error', logLostConnection));
  pool.on('release', (_error, client) => client.off('error', logLostConnection));
  return pool;
}
