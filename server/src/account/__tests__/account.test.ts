import { DAY_MS } from '../../constants';
import { getLeaderboard, seedChallenge } from '../../test-utils/challengeRequests';
import { startTestApp } from '../../test-utils/startTestApp';

let app;

beforeEach(async () => {
  app = await startTestApp();
});

it('refuses a token after sign-out', async () => {
  const maya = await app.addUser('Maya');

  await maya.api.delete('/v1/sessions/current');

  expect((await maya.api.get('/v1/account')).status).toBe(401);
});

it('refuses a token after 400 days', async () => {
  const maya = await app.addUser('Maya');

  app.clock.advanceBy(400 * DAY_MS);

  expect((await maya.api.get('/v1/account')).status).toBe(401);
});

it('shows a changed display name on the leaderboard', async () => {
  const [challenge, maya, jonas] = await seedChallenge(app, ['Maya', 'Jonas']);

  await maya.api.patch('/v1/account').send({ displayName: " Maya  O'Neil " });

  const { participants } = await getLeaderboard(jonas, challenge);
  expect(participants.map(entry => entry.displayName)).toEqual(["Maya O'Neil", 'Jonas']);
});

it('deletes every row of an account', async () => {
  const [, maya] = await seedChallenge(app, ['Maya']);

  await maya.api.delete('/v1/account');

  const tableNames = ['users', 'sessions', 'participants', 'challenges'];
  expect(await Promise.all(tableNames.map(app.listRows))).toEqual([[], [], [], []]);
});

it('deletes the account of an expired session', async () => {
  const [, maya] = await seedChallenge(app, ['Maya']);
  app.clock.advanceBy(400 * DAY_MS);

  await maya.api.delete('/v1/account');

  expect(await app.listRows('users')).toEqual([]);
});

it('hides the leaderboard from an expired session', async () => {
  const [challenge, maya] = await seedChallenge(app, ['Maya']);
  app.clock.advanceBy(400 * DAY_MS);

  const response = await maya.api.get(`/v1/challenges/${challenge.id}/leaderboard`);

  expect(response.status).toBe(401);
});

it("passes a deleted owner's challenge to the remaining participant", async () => {
  const [challenge, maya, jonas] = await seedChallenge(app, ['Maya', 'Jonas']);

  await maya.api.delete('/v1/account');

  expect(await getLeaderboard(jonas, challenge)).toMatchObject({
    ownerId: jonas.id,
    participants: [{ displayName: 'Jonas' }],
  });
});
