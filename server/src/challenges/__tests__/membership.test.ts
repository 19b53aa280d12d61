import {
  createChallenge,
  DRAFT,
  getLeaderboard,
  joinChallenge,
  removeParticipant,
  seedChallenge,
  uploadSteps,
} from '../../test-utils/challengeRequests';
import { startTestApp } from '../../test-utils/startTestApp';

let app;

beforeEach(async () => {
  app = await startTestApp();
});

function createNames(count) {
  return Array.from({ length: count }, (_, index) => `Friend ${index}`);
}

describe('creating', () => {
  it.each([
    ['one day', '2027-01-08', '2027-01-08', 201],
    ['365 days', '2027-01-08', '2028-01-07', 201],
    ['366 days', '2027-01-08', '2028-01-08', 400],
    ['an end before the start', '2027-01-10', '2027-01-09', 400],
    ['a start that is over in every time zone', '2027-01-07', '2027-01-09', 400],
    ['a date that does not exist', '2027-02-29', '2027-03-09', 400],
  ])('answers %s (%s to %s) with %i', async (_name, startDate, endDate, expectedStatus) => {
    const maya = await app.addUser('Maya');

    const response = await createChallenge(maya, { startDate, endDate });

    expect(response.status).toBe(expectedStatus);
  });

  it('returns one challenge for concurrent requests with the same id', async () => {
    const maya = await app.addUser('Maya');
    const id = '7b0c5a52-5f0e-4a57-9d53-0c2f6a1e8b44';

    const [first, second] = await Promise.all([
      createChallenge(maya, { id }).expect(201),
      createChallenge(maya, { id }).expect(201),
    ]);

    expect(second.body).toEqual(first.body);
  });

  it('applies a name that was edited before the retry', async () => {
    const [{ id }, maya] = await seedChallenge(app, ['Maya']);

    await createChallenge(maya, { id, name: 'Lunch laps' });

    expect(await app.listRows('challenges')).toMatchObject([{ name: 'Lunch laps' }]);
  });

  it('ignores a repeated id once a friend has joined', async () => {
    const [{ id }, maya] = await seedChallenge(app, ['Maya', 'Jonas']);

    const response = await createChallenge(maya, { id, endDate: '2027-01-09' });

    expect(response.body.endDate).toBe('2027-01-14');
  });

  it('requires a display name', async () => {
    const user = await app.addUser(null);

    const response = await createChallenge(user);

    expect(response.body.error.code).toBe('display_name_required');
  });
});

describe('joining', () => {
  it('describes an invite whose code is typed in lower case', async () => {
    const [challenge] = await seedChallenge(app, ['Maya', 'Jonas']);
    const priya = await app.addUser('Priya');

    const response = await priya.api.get(`/v1/invites/${challenge.inviteCode.toLowerCase()}`);

    expect(response.body).toEqual({
      ...DRAFT,
      challengeId: challenge.id,
      ownerName: 'Maya',
      participantCount: 2,
      isParticipant: false,
    });
  });

  it('answers an unknown code with 404', async () => {
    const response = await joinChallenge(await app.addUser('Maya'), { inviteCode: 'UNKNOWN1' });

    expect(response.status).toBe(404);
  });

  it.each([
    ['2027-01-15T11:59Z', 200],
    ['2027-01-15T12:00Z', 404],
  ])('at %s answers an invite ending on 14 January with %i', async (now, expectedStatus) => {
    const [challenge] = await seedChallenge(app, ['Maya']);
    app.clock.setNow(now);

    const response = await joinChallenge(await app.addUser('Jonas'), challenge);

    expect(response.status).toBe(expectedStatus);
  });

  it('changes nothing on a second join', async () => {
    const [challenge, maya] = await seedChallenge(app, ['Maya', 'Jonas']);
    await uploadSteps(maya, { '2027-01-08': 500 });
    const leaderboard = await getLeaderboard(maya, challenge);

    const response = await joinChallenge(maya, challenge);

    expect(response.body).toEqual(leaderboard);
  });

  it('answers the 21st participant with 409', async () => {
    const [challenge] = await seedChallenge(app, createNames(20));

    const response = await joinChallenge(await app.addUser('Theo'), challenge);

    expect(response.status).toBe(409);
  });

  it('leaves exactly 20 participants after 30 concurrent joins', async () => {
    const [challenge] = await seedChallenge(app, ['Maya']);
    const friends = await Promise.all(createNames(30).map(app.addUser));

    await Promise.all(friends.map(friend => joinChallenge(friend, challenge)));

    expect(await app.listRows('participants')).toHaveLength(20);
  });
});

describe('leaving', () => {
  it('makes the earliest joiner the owner when the owner leaves', async () => {
    const [challenge, maya, jonas, priya] = await seedChallenge(app, ['Maya', 'Jonas', 'Priya']);
    await uploadSteps(priya, { '2027-01-08': 9000 });

    await removeParticipant(maya, challenge, 'me');

    expect((await getLeaderboard(priya, challenge)).ownerId).toBe(jonas.id);
  });

  it('deletes the challenge when its last participants leave at the same time', async () => {
    const [challenge, ...users] = await seedChallenge(app, createNames(4));

    await Promise.all(users.map(user => removeParticipant(user, challenge, 'me')));

    expect(await app.listRows('challenges')).toEqual([]);
  });

  it('lets the owner remove a participant', async () => {
    const [challenge, maya, jonas] = await seedChallenge(app, ['Maya', 'Jonas']);

    await removeParticipant(maya, challenge, jonas.id);

    expect(await app.listRows('participants')).toMatchObject([{ user_id: maya.id }]);
  });
});
