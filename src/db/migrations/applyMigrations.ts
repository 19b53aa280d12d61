import type { SqlExecutor } from '../../platform/database';
import { runInTransaction } from '../runInTransaction';
import { INITIAL_SCHEMA } from './001-initialSchema';

/** Migration N is at index N - 1 and lists its statements. A released migration never changes. */
const MIGRATIONS = [INITIAL_SCHEMA];

export async function applyMigrations(
  connection: SqlExecutor,
  migrations: string[][] = MIGRATIONS,
): Promise<void> {
  const [row] = await connection.execute<{ user_version: number }>('PRAGMA user_version');
  let version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new Error(`Database user_version must be at most ${migrations.length}, got ${version}`);
  }

  for (const statements of migrations.slice(version)) {
    version += 1;
    const versionStatement = `PRAGMA user_version = ${version}`;
    await runInTransaction(connection, async transaction => {
      for (const statement of [...statements, versionStatement]) {
        await transaction.execute(statement);
      }
    });
  }
}
