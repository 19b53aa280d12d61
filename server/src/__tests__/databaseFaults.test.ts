import { terminateConnections } from '../../../dev/server/databases';
import { runInTransaction } from '../db/runInTransaction';
import { getLeaderboard, seedChallenge } from '../test-utils/challengeRequests';
import { startTestApp } from '../test-utils/startTestApp';
import { getTestDatabaseUrl } from '../test-utils/testDatabase';

it('recovers after losing its idle connections', async () => {
  const app = await startTestApp();
  const [challenge, maya] = await seedChallenge(app, ['Maya', 'Jonas']);

  await terminateConnections(getTestDatabaseUrl());

  expect((await getLeaderboard(maya, challenge)).participants).toHaveLength(2);
});

it('recovers without a partial write after losing a connection inside a transaction', async () => {
  const app = await startTestApp();

  const transaction = runInTransaction(app.pool, async client => {
    await client.query("INSERT INTO users (email) VALUES ('maya@example.com')");
    await terminateConnections(getTestDatabaseUrl());
  });

  await expect(transaction).rejects.toThrow();
  expect(await app.listRows('users')).toEqual([]);
});

it('reports 503 from /health while the database is unavailable', async () => {
  const databaseUrl = getTestDatabaseUrl().replace('stepmint_temporary', 'stepmint_missing');
  const app = await startTestApp({ databaseUrl });

  expect((await app.api.get('/health')).status).toBe(503);
});
