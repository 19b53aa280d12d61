import { createDatabaseIfMissing } from '../dev/server/databases';
import { getDatabaseUrl } from '../dev/server/databaseUrl';
import { findChromium } from './findChromium';

async function checkPrerequisites(): Promise<void> {
  findChromium();
  await createDatabaseIfMissing(getDatabaseUrl()).catch(({ message, code }) => {
    throw new Error(
      `PostgreSQL is not available at DATABASE_URL (${message || code}). The README shows how to set it up.`,
    );
  });
}

checkPrerequisites().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
