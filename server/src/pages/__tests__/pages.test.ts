import { seedChallenge } from '../../test-utils/challengeRequests';
import { startTestApp } from '../../test-utils/startTestApp';

let app;

beforeEach(async () => {
  app = await startTestApp({
    config: { appleTeamId: 'TEAM123456', androidCertificateSha256: 'AB:CD' },
  });
});

describe('invite page', () => {
  it('links to the app', async () => {
    const [{ inviteCode }] = await seedChallenge(app, ['Maya']);

    const page = await app.api.get(`/join/${inviteCode.toLowerCase()}`);

    expect(page.text).toContain(`href="stepmint://join/${inviteCode}"`);
  });

  it.each([
    '<h1>&quot;&gt;&lt;script&gt;</h1>',
    'content="&quot;&gt;&lt;script&gt;"',
    '<strong>&lt;img src=x&gt;</strong>',
  ])('keeps markup in names as text: %s', async expectedMarkup => {
    const [{ inviteCode }] = await seedChallenge(app, ['<img src=x>'], { name: '"><script>' });

    const page = await app.api.get(`/join/${inviteCode}`);

    expect(page.text).toContain(expectedMarkup);
  });

  it.each(['UNKNOWN1', 'x'])('shows "Challenge not found" for the code %s', async inviteCode => {
    const page = await app.api.get(`/join/${inviteCode}`).expect(404);

    expect(page.text).toContain('<h1>Challenge not found</h1>');
  });
});

describe('account deletion page', () => {
  const submitForm = fields => app.api.post('/delete-account').type('form').send(fields);

  it('deletes the account with the mailed code', async () => {
    const [, { email }] = await seedChallenge(app, ['Maya']);
    await submitForm({ email });

    await submitForm({ email, code: app.smtp.getLatestCode() });

    expect(await app.listRows('users')).toEqual([]);
  });

  it('keeps the account for a code that was sent for signing in', async () => {
    const { email } = await app.addUser('Maya');
    await app.api.post('/v1/sign-in-codes').send({ email });

    await submitForm({ email, code: app.smtp.getLatestCode() }).expect(400);

    expect(await app.listRows('users')).toHaveLength(1);
  });

  it('keeps an invalid address in its field, as text', async () => {
    const page = await submitForm({ email: '"maya' }).expect(400);

    expect(page.text).toContain('value="&quot;maya"');
  });
});

it.each([
  ['/privacy', 'Your records stay on your phone'],
  ['/terms', 'not a medical device'],
  ['/delete-account', 'What is deleted'],
])('serves %s', async (path, expectedText) => {
  expect((await app.api.get(path)).text).toContain(expectedText);
});

it('associates invite links with the iOS app', async () => {
  const { body } = await app.api.get('/.well-known/apple-app-site-association');

  expect(body.applinks.details).toEqual([
    { appIDs: ['TEAM123456.app.stepmint'], components: [{ '/': '/join/*' }] },
  ]);
});

it('associates links with the Android app', async () => {
  const { body } = await app.api.get('/.well-known/assetlinks.json');

  expect(body).toMatchObject([
    { target: { package_name: 'app.stepmint', sha256_cert_fingerprints: ['AB:CD'] } },
  ]);
});
