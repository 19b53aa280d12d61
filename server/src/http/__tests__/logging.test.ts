import { seedChallenge } from '../../test-utils/challengeRequests';
import { startTestApp } from '../../test-utils/startTestApp';

const EMAIL = 'maya@example.com';

let app;

beforeEach(async () => {
  app = await startTestApp();
});

it('logs the route of a request, without its invite code or token', async () => {
  const [challenge, maya] = await seedChallenge(app, ['Maya']);

  await maya.api.get(`/v1/invites/${challenge.inviteCode}`);

  expect(JSON.parse(app.logLines.at(-1))).toEqual({
    level: 30,
    msg: 'Request completed',
    method: 'GET',
    route: '/invites/:inviteCode',
    status: 200,
    durationMs: expect.any(Number),
  });
});

it('logs no address, code or token during sign-in', async () => {
  await app.api.post('/v1/sign-in-codes').send({ email: EMAIL });
  const code = app.smtp.getLatestCode();

  const { body } = await app.api.post('/v1/sessions').send({ email: EMAIL, code }).expect(201);

  expect(app.logLines.join()).not.toMatch(new RegExp(`${EMAIL}|${code}|${body.token}`));
});

it('logs an SMTP failure without the address that it quotes', async () => {
  app.smtp.isRefusing = true;

  await app.api.post('/v1/sign-in-codes').send({ email: EMAIL });

  expect(app.logLines[0]).toContain('EENVELOPE');
  expect(app.logLines[0]).not.toContain(EMAIL);
});

it('logs an unexpected error without its message', async () => {
  app.generateText.mockRejectedValue(new RangeError(`Bad value\n    at ${EMAIL}`));

  await app.api.get('/v1/motivation');

  expect(app.logLines[0]).toContain('RangeError');
  expect(app.logLines[0]).not.toContain(EMAIL);
});

it('logs nothing from a body that is not valid JSON', async () => {
  await app.api.post('/v1/sessions').type('json').send(`{"email": ${EMAIL}`).expect(400);

  expect(app.logLines.join()).not.toContain('maya');
});
