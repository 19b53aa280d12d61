import { hasWonChallenge } from '../../../../contract/challenges';
import {
  getLeaderboard,
  removeParticipant,
  seedChallenge,
  uploadSteps,
} from '../../test-utils/challengeRequests';
import { startTestApp } from '../../test-utils/startTestApp';

let app, challenge, owner, winner, third;

beforeEach(async () => {
  app = await startTestApp();
  [challenge, owner, winner, third] = await seedChallenge(app, ['Maya', 'Jonas', 'Priya']);
  await uploadSteps(winner, { '2027-01-08': 9000 });
  await uploadSteps(owner, { '2027-01-08': 5000 });
  app.clock.setNow('2027-01-16T12:00Z');
});

it.each([
  ['leaves', () => removeParticipant(winner, challenge, 'me')],
  ['deletes the account', () => winner.api.delete('/v1/account')],
])('keeps the other ranks when the winner %s', async (_name, removeWinner) => {
  await removeWinner();

  expect((await getLeaderboard(owner, challenge)).participants).toMatchObject([
    { displayName: 'Maya', rank: 2 },
    { displayName: 'Priya', rank: 3 },
  ]);
});

it('keeps the win when everyone else leaves', async () => {
  await Promise.all([owner, third].map(user => removeParticipant(user, challenge, 'me')));

  expect(hasWonChallenge(await getLeaderboard(winner, challenge), winner.id)).toBe(true);
});

it('refuses a removal by the owner', async () => {
  const response = await removeParticipant(owner, challenge, winner.id);

  expect(response.body.error.code).toBe('challenge_final');
});

it('ranks again when the leader leaves before the result is final', async () => {
  app.clock.setNow('2027-01-16T11:59Z');

  await removeParticipant(winner, challenge, 'me');

  expect((await getLeaderboard(owner, challenge)).participants[0].rank).toBe(1);
});
