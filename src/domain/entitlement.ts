import { addDays } from 'date-fns/addDays';
import type { PremiumPlan, StoreReceipt } from '../../contract/premium';

/** Covers a renewal that the store made while the phone could not reach it. */
const RENEWAL_GRACE_DAY_COUNT = 3;
/** The length of the shortest plan. */
const MAX_UNCONFIRMED_DAY_COUNT = 31;

/** An active Premium subscription. */
export interface Entitlement {
  plan: PremiumPlan;
  /** End of the paid or grace period. Null on Android, where the store does not report it. */
  expiresAtMs: number | null;
  willRenew: boolean;
  receipt: StoreReceipt;
}

export interface CachedEntitlement extends Entitlement {
  /** When the store last reported the subscription as active. */
  confirmedAtMs: number;
}

/** Returns the instant from which the cache no longer grants Premium without the store. */
export function getCacheExpiryMs(entitlement: CachedEntitlement): number {
  const { confirmedAtMs, expiresAtMs, willRenew } = entitlement;
  if (expiresAtMs === null) {
    return addDays(confirmedAtMs, MAX_UNCONFIRMED_DAY_COUNT).getTime();
  }
  return willRenew ? addDays(expiresAtMs, RENEWAL_GRACE_DAY_COUNT).getTime() : expiresAtMs;
}
