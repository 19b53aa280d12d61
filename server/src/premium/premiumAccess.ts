import type { Request } from 'express';
import type { StoreReceipt } from '../../../contract/premium';
import type { AppContext } from '../dependencies';
import { HttpError } from '../http/httpError';
import { describeError } from '../http/logging';

async function verifyReceipt(
  { receiptVerifier, rateLimiter }: AppContext,
  request: Request,
  receipt: StoreReceipt | null,
): Promise<string | null> {
  if (!receipt) {
    return null;
  }
  // Without a limit, invented tokens could use up the store's API quota.
  await rateLimiter.countByIp('receiptChecksPerIp', request);
  return receiptVerifier.verifyReceipt(receipt);
}

/** For Premium-only model routes. It also counts the request against the subscription's limit. */
export async function requirePremium(
  context: AppContext,
  request: Request,
  receipt: StoreReceipt | null,
): Promise<void> {
  const subscriptionId = await verifyReceipt(context, request, receipt);
  if (!subscriptionId) {
    throw new HttpError('premium_required', 'receipt is missing, invalid or expired');
  }
  await context.rateLimiter.countByKey('modelRequestsPerSubscription', subscriptionId);
}

/** For routes that also serve free users: a receipt that cannot be checked counts as none. */
export function findSubscriptionId(
  context: AppContext,
  request: Request,
  receipt: StoreReceipt | null,
): Promise<string | null> {
  return verifyReceipt(context, request, receipt).catch(error => {
    context.logger.warn({ error: describeError(error) }, 'Receipt could not be checked');
    return null;
  });
}
