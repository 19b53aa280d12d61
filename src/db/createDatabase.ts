import type { Database, SqlExecutor } from '../platform/database';
import { createLocks } from '../utils/locks';
import { applyMigrations } from './migrations/applyMigrations';
import { runInTransaction } from './runInTransaction';

const CONNECTION_LOCK = 'connection';

/**
 * Wraps a SQLite driver's single connection. Operations run one at a time, so that a statement
 * never joins, or is rolled back with, another caller's transaction.
 */
export function createDatabase(openConnection: () => Promise<SqlExecutor>): Database {
  const locks = createLocks();
  let connection: SqlExecutor | null = null;

  function withConnection<Result>(operation: (executor: SqlExecutor) => Promise<Result>) {
    return locks.runExclusive(CONNECTION_LOCK, async () => {
      connection ??= await openConnection();
      return operation(connection);
    });
  }

  return {
    open: () =>
      withConnection(async executor => {
        await executor.execute('PRAGMA foreign_keys = ON');
        await applyMigrations(executor);
      }),
    execute: (sql, parameters) => withConnection(executor => executor.execute(sql, parameters)),
    runInTransaction: operation =>
      withConnection(executor => runInTransaction(executor, operation)),
  };
}
