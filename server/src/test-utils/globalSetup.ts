import { createTemporaryDatabase } from '../../../dev/server/databases';
import { migrateDatabase } from '../db/migrateDatabase';

/** Migrates once. Each test file then works on its own copy of this template. */
export default async function createTemplateDatabase() {
  const templateUrl = await createTemporaryDatabase();
  await migrateDatabase(templateUrl);
  process.env.TEMPLATE_DATABASE_URL = templateUrl;
}
