import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { TEST_RECEIPT } from '../../../dev/fakes/testReceipt';
import { DEVELOPMENT_CONFIG } from '../../../dev/server/developmentConfig';
import { DRAFT, seedChallenge } from '../test-utils/challengeRequests';
import { JPEG_BASE64, startTestApp } from '../test-utils/startTestApp';

const email = 'maya@example.com';
const receipt = TEST_RECEIPT;

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom('', '\0', 'a\0b', '\ud800', "'; --", '0000-01-01', '9999-12-31', '__proto__'),
);
const valueArbitrary = fc.oneof(
  textArbitrary,
  fc.jsonValue({ maxDepth: 2 }),
  fc.dictionary(textArbitrary, fc.oneof(fc.nat(100), fc.double()), { maxKeys: 2 }),
);

/** Generates any text, any JSON, a cut-off body, or `validBody` with one field replaced. */
function createBodyArbitrary(validBody) {
  const validJson = JSON.stringify(validBody);
  return fc.oneof(
    textArbitrary,
    fc.json(),
    fc.nat(validJson.length - 1).map(length => validJson.slice(0, length)),
    {
      weight: 5,
      arbitrary: fc
        .tuple(fc.constantFrom(...Object.keys(validBody)), valueArbitrary)
        .map(([key, value]) => JSON.stringify({ ...validBody, [key]: value })),
    },
  );
}

function assertNoServerError(arbitrary, sendRequest) {
  const property = fc.asyncProperty(arbitrary, async value => {
    expect((await sendRequest(value)).status).toBeLessThan(500);
  });
  return fc.assert(property, { seed: 20270108, numRuns: 60 });
}

let challenge, maya;

beforeEach(async () => {
  const app = await startTestApp({ config: { rateLimits: DEVELOPMENT_CONFIG.rateLimits } });
  [challenge, maya] = await seedChallenge(app, ['Maya']);
});

it.each([
  ['post', '/v1/sign-in-codes', { email }],
  ['post', '/v1/sessions', { email, code: '123456' }],
  ['patch', '/v1/account', { displayName: 'Maya' }],
  ['post', '/v1/challenges', { id: randomUUID(), ...DRAFT }],
  ['put', '/v1/daily-steps', { dailySteps: { '2027-01-08': 1 } }],
  ['post', '/v1/analyse-meal', { jpegBase64: JPEG_BASE64, receipt }],
  ['post', '/v1/analyse-exercise', { jpegBase64: JPEG_BASE64, receipt }],
  ['post', '/v1/coach', { messages: [{ role: 'user', text: 'Hi' }], summary: undefined, receipt }],
  ['post', '/v1/coach-reports', { text: 'Hi' }],
  ['post', '/v1/support-requests', { replyAddress: email, message: 'Hi', receipt }],
])('gives no 5xx for malformed bodies to %s %s', (method, path, validBody) =>
  assertNoServerError(createBodyArbitrary(validBody), body =>
    maya.api[method](path).type('json').send(body),
  ),
);

it.each([
  ['get', '/v1/challenges/:value/leaderboard'],
  ['delete', '/v1/challenges/:value/participants/me'],
  ['delete', '/v1/challenges/:challengeId/participants/:value'],
  ['get', '/v1/invites/:value'],
  ['post', '/v1/invites/:value/join'],
  ['get', '/join/:value'],
  ['get', '/assets/:value'],
])('gives no 5xx for malformed parameters of %s %s', (method, route) => {
  const segmentArbitrary = fc.oneof(fc.webSegment(), fc.constantFrom('%00', '%', '%ff', '..%2f'));

  return assertNoServerError(segmentArbitrary, segment =>
    maya.api[method](route.replace(':challengeId', challenge.id).replace(':value', () => segment)),
  );
});

it('gives no 5xx for malformed deletion forms', () => {
  const fieldArbitrary = fc
    .tuple(fc.constantFrom('email', 'code', 'email[]'), fc.oneof(textArbitrary, fc.constant(email)))
    .map(field => field.join('='));

  return assertNoServerError(fc.array(fieldArbitrary, { maxLength: 3 }), fields =>
    maya.api.post('/delete-account').type('form').send(fields.join('&')),
  );
});

it.each(['/v1/account', '/v1/sessions/current'])(
  'ignores a malformed body in DELETE %s',
  async path => {
    expect((await maya.api.delete(path).type('json').send('{')).status).toBe(204);
  },
);

it('answers an oversized body in the one error format', async () => {
  const response = await maya.api.patch('/v1/account').send({ displayName: 'a'.repeat(70_000) });

  expect(response.body).toEqual({
    error: { code: 'payload_too_large', message: 'body must be at most 65536 bytes' },
  });
});
