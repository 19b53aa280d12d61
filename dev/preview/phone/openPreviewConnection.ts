import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { SqlExecutor, SqlValue } from '../../../src/platform/database';
import { createSqlJsConnection } from '../../fakes/createSqlJsConnection';
import type { PhoneStorage } from './phoneStorage';
import type { PreviewOptions } from './previewOptions';

const DATABASE_FILE = 'stepmint.sqlite';
/** Writing a larger file takes long enough to notice, so the app does not wait for it. */
const MAX_AWAITED_FILE_BYTES = 2_000_000;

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

  async function saveDatabase(): Promise<void> {
    // Exporting reopens the connection, which resets both its pragmas and total_changes().
    const bytes = sqlJsDatabase.export();
    sqlJsDatabase.run('PRAGMA foreign_keys = ON');
    const write = storage.writeFile(DATABASE_FILE, bytes);
    if (bytes.length <= MAX_AWAITED_FILE_BYTES) {
      await write;
    }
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
        await saveDatabase();
      }
      return rows;
    },
  };
}
