import type { PremiumPlan } from '../../../contract/premium';
import type { Entitlement } from '../../domain/entitlement';
import type { PurchaseOutcome, StoreProduct } from '../../platform/billing';
import type { Dependencies } from '../../platform/dependencies';
import { refreshEntitlement } from './entitlement';

export type ProductsByPlan = Record<PremiumPlan, StoreProduct>;
export type BillingOutcome = PurchaseOutcome | 'restored' | 'nothingToRestore';

export interface BillingResult {
  outcome: BillingOutcome;
  entitlement: Entitlement | null;
}

export async function getProductsByPlan({ billing }: Dependencies): Promise<ProductsByPlan> {
  const products = await billing.getProducts();
  const monthly = products.find(product => product.plan === 'monthly');
  const yearly = products.find(product => product.plan === 'yearly');
  if (!monthly || !yearly) {
    const plans = products.map(product => product.plan).join(', ');
    throw new Error(`products must include the monthly and yearly plans, got [${plans}]`);
  }
  return { monthly, yearly };
}

export async function purchasePlan(
  dependencies: Dependencies,
  plan: PremiumPlan,
): Promise<BillingResult> {
  const outcome = await dependencies.billing.purchaseProduct(plan);
  // Also after a failure, which is how Google reports a subscription that is already owned.
  const entitlement = await refreshEntitlement(dependencies);
  const isUnconfirmed = outcome === 'purchased' && entitlement === null;
  return { outcome: isUnconfirmed ? 'pending' : outcome, entitlement };
}

/** Rejects when the store is unavailable. */
export async function restorePurchases(dependencies: Dependencies): Promise<BillingResult> {
  await dependencies.billing.restorePurchases();
  const entitlement = await refreshEntitlement(dependencies);
  return { outcome: entitlement ? 'restored' : 'nothingToRestore', entitlement };
}
