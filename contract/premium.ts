export const PREMIUM_PRODUCT_IDS = {
  monthly: 'app.stepmint.premium.monthly',
  yearly: 'app.stepmint.premium.yearly',
} as const;

export type PremiumPlan = keyof typeof PREMIUM_PRODUCT_IDS;

/** Proof of a subscription, issued by the store and verified by the server. */
export type StoreReceipt =
  | { store: 'apple'; signedTransaction: string; signedRenewalInfo: string | null }
  | { store: 'google'; purchaseToken: string };
