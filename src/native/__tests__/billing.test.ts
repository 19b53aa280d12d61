import { FakeLinks } from '../../../dev/fakes/fakeDevice';
import { createBilling } from '../billing';

const PRICE = { displayPrice: '$4.99', price: 4.99, currencyCode: 'USD' };
const MONTHLY_PRODUCT = { ...PRICE, productId: 'app.stepmint.premium.monthly' };
const YEARLY_PRODUCT = { ...PRICE, productId: 'app.stepmint.premium.yearly' };
const PURCHASE = {
  productId: 'app.stepmint.premium.yearly',
  token: 'token',
  isPending: false,
  willRenew: true,
};

function createTestBilling({ store = 'google', purchase = PURCHASE, ...methods } = {}) {
  const billingModule = {
    getPurchases: async () => [purchase],
    finishPurchases: async () => {},
    ...methods,
  };
  return createBilling(billingModule, store, new FakeLinks());
}

function rejectCall() {
  return Promise.reject(new Error('The store is unavailable'));
}

describe('getProducts', () => {
  it('returns the plans in a fixed order', async () => {
    const billing = createTestBilling({
      getProducts: async () => [YEARLY_PRODUCT, MONTHLY_PRODUCT],
    });

    expect(await billing.getProducts()).toEqual([
      { ...PRICE, plan: 'monthly' },
      { ...PRICE, plan: 'yearly' },
    ]);
  });

  it('rejects when the store lacks a plan', async () => {
    const billing = createTestBilling({ getProducts: async () => [MONTHLY_PRODUCT] });

    await expect(billing.getProducts()).rejects.toThrow('app.stepmint.premium.yearly');
  });
});

it('reports a store error as a failed purchase', async () => {
  const billing = createTestBilling({ purchaseProduct: rejectCall });

  expect(await billing.purchaseProduct('yearly')).toBe('failed');
});

describe('getEntitlement', () => {
  it("returns Google's purchase token without an expiry", async () => {
    expect(await createTestBilling().getEntitlement()).toEqual({
      plan: 'yearly',
      expiresAtMs: null,
      willRenew: true,
      receipt: { store: 'google', purchaseToken: 'token' },
    });
  });

  it("returns Apple's signed transaction and renewal information", async () => {
    const purchase = { ...PURCHASE, expiresAtMs: 1000, signedRenewalInfo: 'renewal' };

    expect(await createTestBilling({ store: 'apple', purchase }).getEntitlement()).toEqual({
      plan: 'yearly',
      expiresAtMs: 1000,
      willRenew: true,
      receipt: { store: 'apple', signedTransaction: 'token', signedRenewalInfo: 'renewal' },
    });
  });

  it('lasts until the end of a grace period', async () => {
    const purchase = { ...PURCHASE, expiresAtMs: 1000, graceEndMs: 2000 };

    const entitlement = await createTestBilling({ store: 'apple', purchase }).getEntitlement();

    expect(entitlement.expiresAtMs).toBe(2000);
  });

  it.each([
    ['a pending purchase', { ...PURCHASE, isPending: true }],
    ['another product', { ...PURCHASE, productId: 'app.stepmint.other' }],
  ])('is null for %s', async (_name, purchase) => {
    expect(await createTestBilling({ purchase }).getEntitlement()).toBeNull();
  });

  it('finishes purchases', async () => {
    const finishPurchases = jest.fn(async () => {});

    await createTestBilling({ finishPurchases }).getEntitlement();

    expect(finishPurchases).toHaveBeenCalledTimes(1);
  });

  it('grants Premium when finishing fails', async () => {
    const entitlement = await createTestBilling({ finishPurchases: rejectCall }).getEntitlement();

    expect(entitlement.plan).toBe('yearly');
  });
});
