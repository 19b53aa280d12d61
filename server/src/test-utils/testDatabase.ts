import { createTemporaryDatabase, dropDatabase, runStatement } from '../../../dev/server/databases';

let databaseUrl;

beforeAll(async () => {
  databaseUrl = await createTemporaryDatabase(process.env.TEMPLATE_DATABASE_URL);
});

beforeEach(() =>
  runStatement(
    databaseUrl,
    `DELETE FROM participants; DELETE FROM challenges; DELETE FROM users;
     DELETE FROM email_codes; DELETE FROM rate_limits`,
  ),
);

afterAll(() => dropDatabase(databaseUrl));

/** Returns the URL of this test file's database, which is empty when each test starts. */
export function getTestDatabaseUrl() {
  return databaseUrl;
}
