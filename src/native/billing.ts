import { PREMIUM_PRODUCT_IDS, type PremiumPlan, type StoreReceipt } from '../../contract/premium';
import type { Entitlement } from '../domain/entitlement';
import type { Billing } from '../platform/billing';
import type { Links } from '../platform/device';
import type { Spec as BillingModule, NativePurchase } from './specs/NativeBilling';

type StoreName = StoreReceipt['store'];

const PLANS = Object.keys(PREMIUM_PRODUCT_IDS) as PremiumPlan[];

const SUBSCRIPTION_SETTINGS_URLS = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

function findPlan(productId: string): PremiumPlan | undefined {
  return PLANS.find(plan => PREMIUM_PRODUCT_IDS[plan] === productId);
}

function toReceipt({ token, signedRenewalInfo }: NativePurchase, store: StoreName): StoreReceipt {
  return store === 'apple'
    ? { store, signedTransaction: token, signedRenewalInfo: signedRenewalInfo ?? null }
    : { store, purchaseToken: token };
}

function findEntitlement(purchases: NativePurchase[], store: StoreName): Entitlement | null {
  for (const purchase of purchases) {
    const plan = findPlan(purchase.productId);
    if (plan && !purchase.isPending) {
      return {
        plan,
        expiresAtMs: purchase.graceEndMs ?? purchase.expiresAtMs ?? null,
        willRenew: purchase.willRenew,
        receipt: toReceipt(purchase, store),
      };
    }
  }
  return null;
}

export function createBilling(
  billingModule: BillingModule,
  store: StoreName,
  links: Links,
): Billing {
  return {
    async getProducts() {
      const products = await billingModule.getProducts(Object.values(PREMIUM_PRODUCT_IDS));
      return PLANS.map(plan => {
        const productId = PREMIUM_PRODUCT_IDS[plan];
        const product = products.find(candidate => candidate.productId === productId);
        if (!product) {
          throw new Error(`productId ${productId} is not available in the ${store} store`);
        }
        const { displayPrice, price, currencyCode } = product;
        return { plan, displayPrice, price, currencyCode };
      });
    },

    purchaseProduct: plan =>
      billingModule.purchaseProduct(PREMIUM_PRODUCT_IDS[plan]).catch(() => 'failed'),

    restorePurchases: () => billingModule.syncPurchases(),

    async getEntitlement() {
      const entitlement = findEntitlement(await billingModule.getPurchases(), store);
      // Google refunds a purchase that is not acknowledged within three days. This runs after each
      // purchase, start and resume, so a failure is retried and must not withhold Premium.
      billingModule.finishPurchases().catch(() => {});
      return entitlement;
    },

    subscribeToPurchaseUpdates(listener) {
      const subscription = billingModule.onPurchaseUpdate(listener);
      billingModule.startPurchaseUpdates();
      return () => subscription.remove();
    },

    openSubscriptionSettings: () => links.openUrl(SUBSCRIPTION_SETTINGS_URLS[store]),
  };
}
