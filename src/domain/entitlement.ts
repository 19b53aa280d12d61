import type { PremiumPlan, StoreReceipt } from '../../contract/premium';

/** An active Premium subscription. */
export interface Entitlement {
  plan: PremiumPlan;
  /** End of the paid or grace period. Null on Android, where the store does not report it. */
  expiresAtMs: number | null;
  willRenew: boolean;
  receipt: StoreReceipt;
}
