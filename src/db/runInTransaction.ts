import type { SqlExecutor } from '../platform/database';

export async function runInTransaction<Result>(
  connection: SqlExecutor,
  operation: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await operation(connection);
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk; a failed ROLLBACK must not hide that error.
    await connection.execute('ROLLBACK').catch(() => {});
    throw error;
  }
}
