import {
  getLeaderboard,
  joinChallenge,
  seedChallenge,
  uploadSteps,
} from '../../test-utils/challengeRequests';
import { startTestApp } from '../../test-utils/startTestApp';

let app, challenge, maya, jonas, priya;

beforeEach(async () => {
  app = await startTestApp();
  [challenge, maya, jonas, priya] = await seedChallenge(app, ['Maya', 'Jonas', 'Priya'], {
    startDate: '2027-01-08',
    endDate: '2027-01-14',
  });
});

async function getEntry(user) {
  const { participants } = await getLeaderboard(user, challenge);
  return participants.find(entry => entry.userId === user.id);
}

it('shows an upload with its total and time, and no email address', async () => {
  await uploadSteps(maya, { '2027-01-08': 8000, '2027-01-09': 250 });

  expect(await getEntry(maya)).toEqual({
    userId: maya.id,
    displayName: 'Maya',
    dailySteps: { '2027-01-08': 8000, '2027-01-09': 250 },
    totalSteps: 8250,
    rank: 1,
    updatedAtMs: Date.parse('2027-01-08T12:00Z'),
  });
});

it('keeps the greatest count for a date, also across concurrent uploads', async () => {
  const stepCounts = [9000, 100, 8000, 200, 7000, 300];

  await Promise.all(stepCounts.map(stepCount => uploadSteps(maya, { '2027-01-08': stepCount })));

  expect((await getEntry(maya)).totalSteps).toBe(9000);
});

it.each([
  [0, 204],
  [200_000, 204],
  [200_001, 400],
  [-1, 400],
  [1.5, 400],
])('answers %d steps a day with %i', async (stepCount, expectedStatus) => {
  const response = await uploadSteps(maya, { '2027-01-08': stepCount });

  expect(response.status).toBe(expectedStatus);
});

it('ignores a date that has not begun in any time zone', async () => {
  await uploadSteps(maya, { '2027-01-09': 10, '2027-01-10': 20 });

  expect((await getEntry(maya)).dailySteps).toEqual({ '2027-01-09': 10 });
});

it('ignores dates outside the challenge', async () => {
  app.clock.setNow('2027-01-15T12:00Z');

  await uploadSteps(maya, { '2027-01-07': 10, '2027-01-14': 20, '2027-01-15': 30 });

  expect((await getEntry(maya)).dailySteps).toEqual({ '2027-01-14': 20 });
});

it("counts a late joiner's steps from the start date", async () => {
  app.clock.setNow('2027-01-12T12:00Z');
  const theo = await app.addUser('Theo');
  await joinChallenge(theo, challenge);

  await uploadSteps(theo, { '2027-01-08': 4000, '2027-01-12': 1000 });

  expect((await getEntry(theo)).totalSteps).toBe(5000);
});

it.each([
  ['2027-01-16T11:59Z', { isFinal: false, totalSteps: 700 }],
  ['2027-01-16T12:00Z', { isFinal: true, totalSteps: 0 }],
])('after a late upload at %s shows %j', async (now, expected) => {
  app.clock.setNow(now);

  await uploadSteps(maya, { '2027-01-14': 700 });

  const { isFinal, participants } = await getLeaderboard(maya, challenge);
  expect({ isFinal, totalSteps: participants[0].totalSteps }).toEqual(expected);
});

it('gives tied participants the same rank', async () => {
  await uploadSteps(jonas, { '2027-01-08': 900 });
  await uploadSteps(priya, { '2027-01-08': 900 });

  const { participants } = await getLeaderboard(maya, challenge);

  expect(participants).toMatchObject([
    { displayName: 'Jonas', rank: 1 },
    { displayName: 'Priya', rank: 1 },
    { displayName: 'Maya', rank: 3 },
  ]);
});

it("applies one upload to each of the user's challenges", async () => {
  const [laterChallenge] = await seedChallenge(app, ['Theo'], { startDate: '2027-01-09' });
  await joinChallenge(maya, laterChallenge);

  await uploadSteps(maya, { '2027-01-08': 8000, '2027-01-09': 250 });

  const { challenges } = (await maya.api.get('/v1/challenges')).body;
  expect(challenges.map(({ participants }) => participants[0].totalSteps)).toEqual([250, 8250]);
});
