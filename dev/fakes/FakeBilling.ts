import { addMonths } from 'date-fns/addMonths';
import type { PremiumPlan } from '../../contract/premium';
import type { Entitlement } from '../../src/domain/entitlement';
import type { Billing, PurchaseOutcome, StoreProduct } from '../../src/platform/billing';
import type { Clock } from '../../src/platform/device';
import type { Unsubscribe } from '../../src/platform/subscription';
import { Emitter } from './Emitter';
import { TEST_RECEIPT } from './testReceipt';

const PRODUCTS: StoreProduct[] = [
  { plan: 'monthly', displayPrice: '$4.99', price: 4.99, currencyCode: 'USD' },
  { plan: 'yearly', displayPrice: '$29.99', price: 29.99, currencyCode: 'USD' },
];
const MONTH_COUNT_BY_PLAN = { monthly: 1, yearly: 12 };

interface State {
  activePlan: PremiumPlan | null;
  /** A purchase from another phone, which only Restore finds. */
  restorablePlan: PremiumPlan | null;
  willRenew: boolean;
  purchaseOutcome: PurchaseOutcome;
  isStoreAvailable: boolean;
  /** `getProducts` waits this long on the clock. */
  productsDelayMs: number;
}

/** Grants Premium at once, and renews it until `setActivePlan(null)`. */
export class FakeBilling implements Billing {
  readonly state: State;
  subscriptionSettingsOpenCount = 0;
  private readonly updates = new Emitter();

  constructor(
    private readonly clock: Clock,
    state: Partial<State> = {},
  ) {
    this.state = {
      activePlan: null,
      restorablePlan: null,
      willRenew: true,
      purchaseOutcome: 'purchased',
      isStoreAvailable: true,
      productsDelayMs: 0,
      ...state,
    };
  }

  setActivePlan(plan: PremiumPlan | null): void {
    this.state.activePlan = plan;
    this.updates.emit();
  }

  async getProducts(): Promise<StoreProduct[]> {
    const { productsDelayMs } = this.state;
    if (productsDelayMs > 0) {
      await new Promise<void>(resolve => this.clock.setTimer(productsDelayMs, resolve));
    }
    this.assertStoreAvailable();
    return PRODUCTS;
  }

  async purchaseProduct(plan: PremiumPlan): Promise<PurchaseOutcome> {
    if (this.state.purchaseOutcome === 'purchased') {
      this.state.activePlan = plan;
    }
    return this.state.purchaseOutcome;
  }

  async restorePurchases(): Promise<void> {
    this.assertStoreAvailable();
    this.state.activePlan ??= this.state.restorablePlan;
  }

  async getEntitlement(): Promise<Entitlement | null> {
    this.assertStoreAvailable();
    const plan = this.state.activePlan;
    if (plan === null) {
      return null;
    }
    const expiresAtMs = addMonths(this.clock.getNowMs(), MONTH_COUNT_BY_PLAN[plan]).getTime();
    return { plan, expiresAtMs, willRenew: this.state.willRenew, receipt: TEST_RECEIPT };
  }

  subscribeToPurchaseUpdates(listener: () => void): Unsubscribe {
    return this.updates.subscribe(listener);
  }

  async openSubscriptionSettings(): Promise<void> {
    this.subscriptionSettingsOpenCount += 1;
  }

  private assertStoreAvailable(): void {
    if (!this.state.isStoreAvailable) {
      throw new Error('The store is unavailable: isStoreAvailable is false');
    }
  }
}
