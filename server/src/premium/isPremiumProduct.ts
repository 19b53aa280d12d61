import { PREMIUM_PRODUCT_IDS } from '../../../contract/premium';

export function isPremiumProduct(productId: string): boolean {
  return Object.values<string>(PREMIUM_PRODUCT_IDS).includes(productId);
}
