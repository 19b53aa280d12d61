import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { SqlExecutor, SqlValue } from '../../../src/platform/database';
import { createSqlJsConnection } from '../../fakes/createSqlJsConnection';
import type { PhoneStorage } from './phoneStorage';
import type { PreviewOptions } from './previewOptions';

const DATABASE_FILE = 'stepmint.sqlite';

/** sql.js works in memory, so this connection saves the file after each committed change. */
export async function openPreviewConnection(
  storage: PhoneStorage,
  { isSaving }: PreviewOptions,
): Promise<SqlExecutor> {
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
  const sqlJsDatabase = new Database(await storage.readFile(DATABASE_FILE));
  const connection = createSqlJsConnection(sqlJsDatabase);
  if (!isSaving) {
    return connection;
  }
  let isInTransaction = false;

  // Exporting reopens the connection, which resets both its pragmas and total_changes().
  function exportDatabase(): Uint8Array {
    const bytes = sqlJsDatabase.export();
    sqlJsDatabase.run('PRAGMA foreign_keys = ON');
    return bytes;
  }

  function hasUnsavedChanges(): boolean {
    return sqlJsDatabase.exec('SELECT 1 WHERE total_changes() > 0').length > 0;
  }

  return {
    async execute<Row>(sql: string, parameters?: SqlValue[]) {
      const rows = await connection.execute<Row>(sql, parameters);
      if (/^(BEGIN|COMMIT|ROLLBACK)/.test(sql)) {
        isInTransaction = sql.startsWith('BEGIN');
      }
      if (!isInTransaction && hasUnsavedChanges()) {
        await storage.writeFile(DATABASE_FILE, exportDatabase());
      }
      return rows;
    },
  };
}
