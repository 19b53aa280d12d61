import { FakeClock } from '../../../../dev/fakes/FakeClock';
import { createCertificateChain } from '../../test-utils/appleCertificates';
import { createReceiptVerifier } from '../receiptVerifier';

const clock = new FakeClock('2027-01-08T12:00Z');
const PAST_MS = Date.parse('2027-01-07');
const FUTURE_MS = Date.parse('2027-02-01');
const TRANSACTION = {
  originalTransactionId: '1000',
  bundleId: 'app.stepmint',
  productId: 'app.stepmint.premium.yearly',
  environment: 'Production',
  signedDate: Date.parse('2026-06-01'),
  expiresDate: FUTURE_MS,
};

let chain;

beforeAll(async () => {
  chain = await createCertificateChain();
});

function verifyReceipt(signedTransaction, { trustedChain = chain, signedRenewalInfo = null } = {}) {
  const credentials = { appleRootCertificate: trustedChain.rootCertificate };
  const receipt = { store: 'apple', signedTransaction, signedRenewalInfo };
  return createReceiptVerifier(credentials, clock).verifyReceipt(receipt);
}

it.each(['Production', 'Sandbox'])('accepts an active %s subscription', async environment => {
  const jws = await chain.signPayload({ ...TRANSACTION, environment });

  expect(await verifyReceipt(jws)).toBe('apple:1000');
});

it('accepts a transaction whose certificate expired after signing it', async () => {
  const trustedChain = await createCertificateChain({ leaf: { notAfter: '2026-12-01' } });
  const jws = await trustedChain.signPayload(TRANSACTION);

  expect(await verifyReceipt(jws, { trustedChain })).toBe('apple:1000');
});

it.each([
  ['has expired', { expiresDate: PAST_MS }],
  ['was refunded', { revocationDate: PAST_MS }],
  ['belongs to another app', { bundleId: 'com.example.other' }],
  ['is for another product', { productId: 'app.stepmint.stickers' }],
  ['comes from Xcode', { environment: 'Xcode' }],
])('refuses a transaction that %s', async (_name, overrides) => {
  const jws = await chain.signPayload({ ...TRANSACTION, ...overrides });

  expect(await verifyReceipt(jws)).toBeNull();
});

it.each([
  ["a leaf without the App Store's extension", { leaf: { extensionId: null } }],
  ["an intermediate without Apple's extension", { intermediate: { extensionId: null } }],
  ['an intermediate that is not a certificate authority', { intermediate: { isCa: false } }],
  ['a leaf that expired before signing', { leaf: { notAfter: '2026-01-01' } }],
])('refuses a chain with %s', async (_name, overrides) => {
  const trustedChain = await createCertificateChain(overrides);
  const jws = await trustedChain.signPayload(TRANSACTION);

  expect(await verifyReceipt(jws, { trustedChain })).toBeNull();
});

it.each([
  ['a chain of its own', forged => forged],
  ['its leaf under the genuine intermediate', (forged, genuine) => genuine.with(0, forged[0])],
  ['the genuine chain', (_forged, genuine) => genuine],
])('refuses a forged signature that presents %s', async (_name, selectCertificates) => {
  const forger = await createCertificateChain();
  const certificates = selectCertificates(forger.certificates, chain.certificates);

  expect(await verifyReceipt(await forger.signPayload(TRANSACTION, certificates))).toBeNull();
});

it('refuses text that is not a JWS', async () => {
  expect(await verifyReceipt('receipt')).toBeNull();
});

it('refuses every receipt while no root certificate is configured', async () => {
  const jws = await chain.signPayload(TRANSACTION);

  expect(await verifyReceipt(jws, { trustedChain: {} })).toBeNull();
});

it.each([
  ['apple:1000', 'a current grace period', '1000', FUTURE_MS],
  [null, 'a grace period that is over', '1000', PAST_MS],
  [null, "another subscription's grace period", '2000', FUTURE_MS],
])(
  'returns %s for an expired transaction with %s',
  async (expected, _name, originalTransactionId, gracePeriodExpiresDate) => {
    const jws = await chain.signPayload({ ...TRANSACTION, expiresDate: PAST_MS });
    const renewalInfo = { originalTransactionId, gracePeriodExpiresDate, signedDate: PAST_MS };
    const signedRenewalInfo = await chain.signPayload(renewalInfo);

    expect(await verifyReceipt(jws, { signedRenewalInfo })).toBe(expected);
  },
);
