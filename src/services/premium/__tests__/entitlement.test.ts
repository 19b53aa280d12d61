import { TEST_RECEIPT } from '../../../../dev/fakes/testReceipt';
import { entitlementRecord } from '../../../db/records/entitlementRecord';
import { createTestDependencies } from '../../../test-utils/createTestDependencies';
import { refreshEntitlement } from '../entitlement';
import { purchasePlan } from '../purchases';

const CACHED_ENTITLEMENT = {
  plan: 'monthly',
  confirmedAtMs: new Date('2027-01-08T12:00').getTime(),
  expiresAtMs: new Date('2027-01-20T12:00').getTime(),
  willRenew: true,
  receipt: TEST_RECEIPT,
};

it("caches the store's receipt", async () => {
  const dependencies = await createTestDependencies();
  dependencies.billing.setActivePlan('yearly');

  await refreshEntitlement(dependencies);

  expect((await entitlementRecord.read(dependencies.storage)).receipt).toEqual(TEST_RECEIPT);
});

it('clears the cache when the store reports no subscription', async () => {
  const dependencies = await createTestDependencies();
  await entitlementRecord.write(dependencies.storage, CACHED_ENTITLEMENT);

  await refreshEntitlement(dependencies);

  expect(await entitlementRecord.read(dependencies.storage)).toBeNull();
});

it.each([
  ['a renewing plan', '2027-01-23T11:59', true, {}],
  ['a renewing plan', '2027-01-23T12:00', false, {}],
  ['a cancelled plan', '2027-01-20T11:59', true, { willRenew: false }],
  ['a cancelled plan', '2027-01-20T12:00', false, { willRenew: false }],
  ['a plan without an expiry', '2027-02-08T11:59', true, { expiresAtMs: null }],
  ['a plan without an expiry', '2027-02-08T12:00', false, { expiresAtMs: null }],
])('without the store, %s at %s is active: %s', async (_, now, expected, changes) => {
  const dependencies = await createTestDependencies({ now });
  await entitlementRecord.write(dependencies.storage, { ...CACHED_ENTITLEMENT, ...changes });
  dependencies.billing.state.isStoreAvailable = false;

  const entitlement = await refreshEntitlement(dependencies);

  expect(entitlement !== null).toBe(expected);
});

it('grants a purchase whose cache write fails', async () => {
  const dependencies = await createTestDependencies();
  jest.spyOn(dependencies.storage, 'setItem').mockRejectedValue(new Error('The disk is full'));

  const { entitlement } = await purchasePlan(dependencies, 'monthly');

  expect(entitlement.plan).toBe('monthly');
});

it('reports a purchase as pending until the store confirms the subscription', async () => {
  const dependencies = await createTestDependencies();
  dependencies.billing.state.isStoreAvailable = false;

  expect(await purchasePlan(dependencies, 'monthly')).toEqual({
    outcome: 'pending',
    entitlement: null,
  });
});
