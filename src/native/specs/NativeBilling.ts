import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

type NativeProduct = {
  productId: string;
  displayPrice: string;
  price: number;
  currencyCode: string;
};

export type NativePurchase = {
  productId: string;
  /** Apple's signed transaction, or Google's purchase token. */
  token: string;
  isPending: boolean;
  willRenew: boolean;
  // Only Apple reports the remaining fields.
  expiresAtMs?: number;
  graceEndMs?: number;
  signedRenewalInfo?: string;
};

export interface Spec extends TurboModule {
  getProducts(productIds: string[]): Promise<NativeProduct[]>;
  purchaseProduct(productId: string): Promise<'purchased' | 'pending' | 'cancelled'>;
  /** Reloads the user's purchases from the store. Apple may ask the user to sign in. */
  syncPurchases(): Promise<void>;
  /** Returns the subscriptions that are active or await payment. */
  getPurchases(): Promise<NativePurchase[]>;
  /** Finishes (Apple) or acknowledges (Google) every paid purchase that still needs it. */
  finishPurchases(): Promise<void>;
  /** Turns on `onPurchaseUpdate`. Idempotent. */
  startPurchaseUpdates(): void;
  readonly onPurchaseUpdate: CodegenTypes.EventEmitter<void>;
}

export function getBillingModule(): Spec {
  return TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
}
