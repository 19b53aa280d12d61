import { generateKeyPairSync } from 'node:crypto';
import express from 'express';
import { jwtVerify } from 'jose';
import { FakeClock } from '../../../../dev/fakes/FakeClock';
import { HOUR_MS, MINUTE_MS } from '../../constants';
import { startHttpServer } from '../../test-utils/loopbackServers';
import { createReceiptVerifier } from '../receiptVerifier';

const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const TOKEN_ROUTE =
  '/androidpublisher/v3/applications/app.stepmint/purchases/subscriptionsv2/tokens/purchase-1';

function createVerifier(publisherApi, clock) {
  const googleServiceAccount = {
    client_email: 'verifier@example.com',
    private_key: privateKey,
    token_uri: `${publisherApi.url}/token`,
  };
  const verifier = createReceiptVerifier({ googleServiceAccount, publisherApi }, clock);
  return (purchaseToken = 'purchase-1') =>
    verifier.verifyReceipt({ store: 'google', purchaseToken });
}

/** A test changes the returned `store` to change Google Play's next answer. */
async function startGooglePlay(overrides = {}) {
  const clock = new FakeClock('2027-01-08T12:00Z');
  const store = {
    status: 200,
    state: 'ACTIVE',
    productId: 'app.stepmint.premium.monthly',
    expiryTime: '2027-02-01T00:00:00.123456789Z',
    lookupCount: 0,
    ...overrides,
  };

  const server = express()
    .post('/token', express.urlencoded(), async (request, response) => {
      await jwtVerify(request.body.assertion, publicKey, {
        issuer: 'verifier@example.com',
        audience: `${url}/token`,
        currentDate: new Date(clock.getNowMs()),
      });
      response.json({ access_token: 'access-1', expires_in: 3600 });
    })
    .get(TOKEN_ROUTE, (request, response) => {
      store.lookupCount += 1;
      const status = request.headers.authorization === 'Bearer access-1' ? store.status : 401;
      const subscription = {
        subscriptionState: `SUBSCRIPTION_STATE_${store.state}`,
        lineItems: [{ productId: store.productId, expiryTime: store.expiryTime }],
      };
      response.status(status).json(status === 200 ? subscription : { error: { code: status } });
    });
  const url = await startHttpServer(server);
  return { store, clock, verifyToken: createVerifier({ url, timeoutMs: MINUTE_MS }, clock) };
}

it.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])('accepts state %s until expiry', async state => {
  const { verifyToken } = await startGooglePlay({ state });

  expect(await verifyToken()).toBe('google:purchase-1');
});

it.each([
  { state: 'PENDING', expiryTime: undefined },
  { state: 'ON_HOLD' },
  { state: 'PAUSED' },
  { state: 'EXPIRED' },
  { expiryTime: '2027-01-08T11:59:00Z' },
  { productId: 'app.stepmint.stickers' },
  { status: 400 },
  { status: 410 },
])('refuses a subscription with %j', async overrides => {
  const { verifyToken } = await startGooglePlay(overrides);

  expect(await verifyToken()).toBeNull();
});

it.each(['invented', 'other/../purchase-1', 'purchase-1?a'])(
  'refuses the token %s',
  async token => {
    const { verifyToken } = await startGooglePlay();

    expect(await verifyToken(token)).toBeNull();
  },
);

it('reports a store outage as unavailable, not as a bad receipt', async () => {
  const { verifyToken } = await startGooglePlay({ status: 503 });

  await expect(verifyToken()).rejects.toMatchObject({ code: 'service_unavailable' });
});

it('reports a store that exceeds the timeout as unavailable', async () => {
  const url = await startHttpServer(() => {});
  const verifyToken = createVerifier({ url, timeoutMs: 100 }, new FakeClock('2027-01-08T12:00Z'));

  await expect(verifyToken()).rejects.toMatchObject({ code: 'service_unavailable' });
});

it.each([
  [1, 59 * MINUTE_MS],
  [2, HOUR_MS],
])('makes %i lookups for two checks %i ms apart', async (expectedCount, intervalMs) => {
  const { store, clock, verifyToken } = await startGooglePlay();
  await verifyToken();
  clock.advanceBy(intervalMs);

  await verifyToken();

  expect(store.lookupCount).toBe(expectedCount);
});

it('does not cache a subscription past its expiry', async () => {
  const { clock, verifyToken } = await startGooglePlay({ expiryTime: '2027-01-08T12:10:00Z' });
  await verifyToken();

  clock.advanceBy(10 * MINUTE_MS);

  expect(await verifyToken()).toBeNull();
});

it('accepts a pending purchase as soon as it is paid', async () => {
  const { store, verifyToken } = await startGooglePlay({ state: 'PENDING' });
  await verifyToken();

  store.state = 'ACTIVE';

  expect(await verifyToken()).toBe('google:purchase-1');
});
