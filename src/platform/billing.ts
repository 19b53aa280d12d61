import type { PremiumPlan } from '../../contract/premium';
import type { Entitlement } from '../domain/entitlement';
import type { Unsubscribe } from './subscription';

export interface StoreProduct {
  plan: PremiumPlan;
  /** The price as the store formats it for the user's storefront. */
  displayPrice: string;
  price: number;
  currencyCode: string;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'failed';

/** Every method except `purchaseProduct` rejects when the store is unavailable. */
export interface Billing {
  getProducts(): Promise<StoreProduct[]>;
  purchaseProduct(plan: PremiumPlan): Promise<PurchaseOutcome>;
  restorePurchases(): Promise<void>;
  /** Returns the active subscription, or null without one. */
  getEntitlement(): Promise<Entitlement | null>;
  /** Reports purchases that complete outside `purchaseProduct`, such as approved pending ones. */
  subscribeToPurchaseUpdates(listener: () => void): Unsubscribe;
  openSubscriptionSettings(): Promise<void>;
}
