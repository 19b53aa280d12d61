import type { Database } from '../platform/database';

/** Makes SQLite refuse every write, as on a full disk, until the returned function is called. */
export async function blockWrites(database: Database) {
  await database.execute('PRAGMA query_only = ON');
  return () => database.execute('PRAGMA query_only = OFF');
}
