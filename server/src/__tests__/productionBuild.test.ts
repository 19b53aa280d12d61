import { Buffer } from 'node:buffer';
import { execSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import supertest from 'supertest';
import { createTemporaryDatabase, dropDatabase } from '../../../dev/server/databases';
import { createChallenge, getLeaderboard, uploadSteps } from '../test-utils/challengeRequests';
import { registerCleanup } from '../test-utils/cleanups';
import { startHttpServer, startSmtpServer } from '../test-utils/loopbackServers';
import { REQUIRED_ENVIRONMENT } from '../test-utils/requiredEnvironment';
import { getTestDatabaseUrl } from '../test-utils/testDatabase';

const SERVER_DIRECTORY = path.join(__dirname, '../..');
const BUNDLE_PATH = path.join(SERVER_DIRECTORY, 'dist/main.js');

beforeAll(() => {
  execSync('npm run build', { cwd: SERVER_DIRECTORY, stdio: 'pipe' });
});

async function startBundle(environment = {}, nodeOptions = []) {
  const smtp = await startSmtpServer();
  const child = spawn(process.execPath, [...nodeOptions, BUNDLE_PATH], {
    env: {
      ...REQUIRED_ENVIRONMENT,
      DATABASE_URL: getTestDatabaseUrl(),
      MODEL_BASE_URL: await startHttpServer((_request, response) => response.end()),
      HOST: '127.0.0.1',
      PORT: '0',
      SMTP_PORT: String(smtp.port),
      SMTP_REQUIRE_TLS: 'false',
      ...environment,
    },
  });
  registerCleanup(() => child.kill());
  const [firstLogLine] = await once(child.stdout, 'data');
  return { child, smtp, api: supertest.agent(JSON.parse(firstLogLine).url) };
}

async function signIn({ api, smtp }) {
  const email = 'maya@example.com';
  await api.post('/v1/sign-in-codes').send({ email });
  const { body } = await api.post('/v1/sessions').send({ email, code: smtp.getLatestCode() });
  api.auth(body.token, { type: 'bearer' });
  await api.patch('/v1/account').send({ displayName: 'Maya' });
  return { api };
}

it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('keeps dates unchanged in %s', async TZ => {
  const maya = await signIn(await startBundle({ TZ }));
  const today = new Date().toISOString().slice(0, 10);
  const draft = { name: 'One day', startDate: today, endDate: today };
  const { body: challenge } = await createChallenge(maya, draft);

  await uploadSteps(maya, { [today]: 500 });

  expect(await getLeaderboard(maya, challenge)).toMatchObject({
    ...draft,
    participants: [{ dailySteps: { [today]: 500 } }],
  });
});

it('migrates an empty database when two instances start together', async () => {
  const environment = { DATABASE_URL: await createTemporaryDatabase() };
  registerCleanup(() => dropDatabase(environment.DATABASE_URL));

  const instances = await Promise.all([startBundle(environment), startBundle(environment)]);

  const pages = await Promise.all(instances.map(({ api }) => api.get('/join/UNKNOWN1')));
  expect(pages.map(page => page.status)).toEqual([404, 404]);
});

it("serves the pages' stylesheet", async () => {
  const { api } = await startBundle();

  expect((await api.get('/assets/styles.css')).type).toBe('text/css');
});

it('sends no code to an SMTP server without TLS by default', async () => {
  const { api, smtp } = await startBundle({ SMTP_REQUIRE_TLS: '' });

  await api.post('/v1/sign-in-codes').send({ email: 'maya@example.com' }).expect(503);

  expect(smtp.mails).toEqual([]);
});

// V8 stops optimizing regexps in a long-running process, and they then need far more stack.
describe('without regexp optimization', () => {
  async function getErrorMessage(body) {
    const { api } = await startBundle({}, ['--no-regexp-optimization']);
    return (await api.post('/v1/analyse-meal').send(body)).body.error.message;
  }

  it('validates a photo of several megabytes', async () => {
    const jpegBase64 = Buffer.alloc(5_242_881, 'ffd8ff', 'hex').toString('base64');

    expect(await getErrorMessage({ jpegBase64 })).toBe(
      'jpegBase64 must hold at most 5242880 bytes, got 5242881',
    );
  });

  it('validates a receipt of several megabytes', async () => {
    const receipt = { store: 'google', purchaseToken: 'a'.repeat(7_000_000) };

    expect(await getErrorMessage({ jpegBase64: '/9j/', receipt })).toBe(
      'receipt.purchaseToken: must have at most 16384 characters',
    );
  });
});

it('exits with code 0 on SIGTERM', async () => {
  const { child, api } = await startBundle();
  await api.get('/health').expect(200);

  child.kill('SIGTERM');

  const [exitCode] = await once(child, 'exit');
  expect(exitCode).toBe(0);
});

it('exits with code 1 and names a missing variable', () => {
  const result = spawnSync(process.execPath, [BUNDLE_PATH], { env: {}, encoding: 'utf8' });

  expect(result).toMatchObject({
    status: 1,
    stdout: expect.stringContaining('DATABASE_URL: is required'),
  });
});
