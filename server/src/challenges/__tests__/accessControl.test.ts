import {
  createChallenge,
  getLeaderboard,
  removeParticipant,
  seedChallenge,
} from '../../test-utils/challengeRequests';
import { startTestApp } from '../../test-utils/startTestApp';

let app, challenge, owner, participant, outsider;

beforeEach(async () => {
  app = await startTestApp();
  [challenge, owner, participant] = await seedChallenge(app, ['Maya', 'Jonas']);
  outsider = await app.addUser('Theo');
});

it.each([
  ['get', '/v1/account'],
  ['patch', '/v1/account'],
  ['delete', '/v1/account'],
  ['get', '/v1/challenges'],
  ['post', '/v1/challenges'],
  ['get', '/v1/challenges/:id/leaderboard'],
  ['delete', '/v1/challenges/:id/participants/me'],
  ['get', '/v1/invites/:code'],
  ['post', '/v1/invites/:code/join'],
  ['put', '/v1/daily-steps'],
])('answers %s %s with 401 for an unknown token', async (method, route) => {
  const path = route.replace(':id', challenge.id).replace(':code', challenge.inviteCode);

  const response = await app.api[method](path).auth('unknown', { type: 'bearer' });

  expect(response.status).toBe(401);
});

it("does not list other users' challenges", async () => {
  expect((await outsider.api.get('/v1/challenges')).body).toEqual({ challenges: [] });
});

it('hides the leaderboard from a user who has not joined', async () => {
  const response = await outsider.api.get(`/v1/challenges/${challenge.id}/leaderboard`);

  expect(response.status).toBe(404);
});

it('refuses a removal by a participant who is not the owner', async () => {
  const response = await removeParticipant(participant, challenge, owner.id);

  expect(response.body.error.code).toBe('not_owner');
});

it.each([
  ['a removal', () => removeParticipant(outsider, challenge, participant.id)],
  ['their challenge id', () => createChallenge(outsider, { id: challenge.id, name: 'X' })],
  ['an account deletion', () => outsider.api.delete('/v1/account').send({ email: owner.email })],
  ['a name', () => outsider.api.patch('/v1/account').send({ id: owner.id, displayName: 'X' })],
  [
    'an upload',
    () =>
      outsider.api
        .put('/v1/daily-steps')
        .send({ userId: owner.id, challengeId: challenge.id, dailySteps: { '2027-01-08': 9 } }),
  ],
])("leaves other users' rows unchanged when an outsider sends %s", async (_name, sendRequest) => {
  const leaderboard = await getLeaderboard(owner, challenge);

  await sendRequest();

  expect(await getLeaderboard(owner, challenge)).toEqual(leaderboard);
});
