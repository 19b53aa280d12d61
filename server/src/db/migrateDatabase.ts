import { runner } from 'node-pg-migrate';
import { MIGRATIONS_DIRECTORY } from '../constants';

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    // Instances that start together migrate one at a time.
    advisoryLockMode: 'wait',
    log: () => {},
  }).catch(cause => {
    throw new Error('Could not migrate the database at DATABASE_URL', { cause });
  });
}
