import { MINUTE_MS } from '../../constants';
import { startTestApp } from '../../test-utils/startTestApp';

const EMAIL = 'maya@example.com';

async function requestCode(app, email = EMAIL) {
  await app.api.post('/v1/sign-in-codes').send({ email }).expect(204);
  return app.smtp.getLatestCode();
}

function submitCode(app, code, email = EMAIL) {
  return app.api.post('/v1/sessions').send({ email, code });
}

function submitWrongCodes(app, correctCode, count) {
  const wrongCode = correctCode === '000000' ? '111111' : '000000';
  return Promise.all(Array.from({ length: count }, () => submitCode(app, wrongCode)));
}

it('signs in with the mailed code', async () => {
  const app = await startTestApp();

  const { body: session } = await submitCode(app, await requestCode(app));

  const response = await app.api.get('/v1/account').auth(session.token, { type: 'bearer' });
  expect(response.body).toEqual({ id: session.account.id, email: EMAIL, displayName: null });
});

it('finds the same account for an address typed with capitals and spaces', async () => {
  const app = await startTestApp();
  const first = await submitCode(app, await requestCode(app));

  const code = await requestCode(app, ' Maya@Example.com ');
  const second = await submitCode(app, code, 'MAYA@example.com');

  expect(second.body.account.id).toBe(first.body.account.id);
});

it('accepts a code only once, also from concurrent requests', async () => {
  const app = await startTestApp();
  const code = await requestCode(app);

  const responses = await Promise.all([1, 2, 3].map(() => submitCode(app, code)));

  expect(responses.map(response => response.status).sort()).toEqual([201, 400, 400]);
});

it('refuses a code after 10 minutes', async () => {
  const app = await startTestApp();
  const code = await requestCode(app);

  app.clock.advanceBy(10 * MINUTE_MS);

  expect((await submitCode(app, code)).body.error.code).toBe('invalid_code');
});

it('refuses the code of another address', async () => {
  const app = await startTestApp();

  const response = await submitCode(app, await requestCode(app), 'jonas@example.com');

  expect(response.body.error.code).toBe('invalid_code');
});

it.each([
  [4, 201],
  [5, 400],
])('after %i wrong codes answers the right one with %i', async (wrongCount, expectedStatus) => {
  const app = await startTestApp();
  const code = await requestCode(app);

  await submitWrongCodes(app, code, wrongCount);

  expect((await submitCode(app, code)).status).toBe(expectedStatus);
});

it('spends no more than 5 attempts on 15 concurrent wrong codes', async () => {
  const app = await startTestApp();

  await submitWrongCodes(app, await requestCode(app), 15);

  expect(await app.listRows('email_codes')).toMatchObject([{ remaining_attempt_count: 0 }]);
});

it.each(['codeAttemptsPerEmail', 'codeAttemptsPerIp'])(
  'does not reset %s for a new code',
  async limitName => {
    const app = await startTestApp({ maxCounts: { [limitName]: 3 } });
    await submitWrongCodes(app, await requestCode(app), 3);

    const response = await submitCode(app, await requestCode(app));

    expect(response.status).toBe(429);
  },
);

it.each(['codeRequestsPerEmail', 'codeRequestsPerIp'])('sends no mail past %s', async limitName => {
  const app = await startTestApp({ maxCounts: { [limitName]: 1 } });
  await requestCode(app);

  await app.api.post('/v1/sign-in-codes').send({ email: EMAIL }).expect(429);

  expect(app.smtp.mails).toHaveLength(1);
});

it('stores codes, tokens and rate-limit keys only as hashes', async () => {
  const app = await startTestApp();
  const code = await requestCode(app);

  const { body: session } = await submitCode(app, code);

  const tables = await Promise.all(['email_codes', 'sessions', 'rate_limits'].map(app.listRows));
  const storedText = tables.flat().flatMap(Object.values).join(' ');
  expect(storedText).not.toMatch(new RegExp(`\\b${code}\\b|${session.token}|${EMAIL}|127\\.0`));
});

it('answers 503 when the SMTP server refuses the mail', async () => {
  const app = await startTestApp();
  app.smtp.isRefusing = true;

  const response = await app.api.post('/v1/sign-in-codes').send({ email: EMAIL });

  expect(response.status).toBe(503);
});
