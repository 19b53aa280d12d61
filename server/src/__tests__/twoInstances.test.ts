import { joinChallenge, seedChallenge } from '../test-utils/challengeRequests';
import { startTestApp } from '../test-utils/startTestApp';

const email = 'maya@example.com';

let first, second;

beforeEach(async () => {
  const options = { maxCounts: { codeRequestsPerEmail: 1 } };
  [first, second] = await Promise.all([startTestApp(options), startTestApp(options)]);
});

it('accepts a code that the other instance sent', async () => {
  await first.api.post('/v1/sign-in-codes').send({ email });
  const code = first.smtp.getLatestCode();

  const response = await second.api.post('/v1/sessions').send({ email, code });

  expect(response.status).toBe(201);
});

it('refuses a token that the other instance revoked', async () => {
  const maya = await first.addUser('Maya');
  await maya.api.get('/v1/account').expect(200);

  await second.api.delete('/v1/sessions/current').auth(maya.token, { type: 'bearer' });

  expect((await maya.api.get('/v1/account')).status).toBe(401);
});

it('shares rate limits', async () => {
  await first.api.post('/v1/sign-in-codes').send({ email });

  const response = await second.api.post('/v1/sign-in-codes').send({ email });

  expect(response.status).toBe(429);
});

it('shares the participant limit', async () => {
  const [challenge] = await seedChallenge(first, ['Maya']);
  const friends = await Promise.all(
    Array.from({ length: 30 }, (_, index) => (index % 2 ? first : second).addUser('Friend')),
  );

  await Promise.all(friends.map(friend => joinChallenge(friend, challenge)));

  expect(await second.listRows('participants')).toHaveLength(20);
});
