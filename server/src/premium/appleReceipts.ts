import type { X509Certificate } from 'node:crypto';
import { z } from 'zod';
import type { StoreReceipt } from '../../../contract/premium';
import { APP_ID } from '../constants';
import { verifySignedData } from './appleSignedData';
import { isPremiumProduct } from './isPremiumProduct';

const premiumTransactionSchema = z.object({
  originalTransactionId: z.string(),
  bundleId: z.literal(APP_ID),
  productId: z.string().refine(isPremiumProduct),
  // App Review sends Sandbox purchases to the production server.
  environment: z.enum(['Production', 'Sandbox']),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
});

const gracePeriodSchema = z.object({
  originalTransactionId: z.string(),
  gracePeriodExpiresDate: z.number(),
});

/** Returns the subscription's id, or null unless the receipt proves active Premium. */
export async function verifyAppleReceipt(
  { signedTransaction, signedRenewalInfo }: Extract<StoreReceipt, { store: 'apple' }>,
  root: X509Certificate,
  nowMs: number,
): Promise<string | null> {
  const payload = await verifySignedData(signedTransaction, root);
  const transaction = premiumTransactionSchema.safeParse(payload).data;
  if (!transaction || transaction.revocationDate !== undefined) {
    return null;
  }
  const subscriptionId = `apple:${transaction.originalTransactionId}`;
  if (transaction.expiresDate > nowMs) {
    return subscriptionId;
  }

  const renewalInfo = signedRenewalInfo && (await verifySignedData(signedRenewalInfo, root));
  const gracePeriod = gracePeriodSchema.safeParse(renewalInfo).data;
  const isInGracePeriod =
    gracePeriod?.originalTransactionId === transaction.originalTransactionId &&
    gracePeriod.gracePeriodExpiresDate > nowMs;
  return isInGracePeriod ? subscriptionId : null;
}
