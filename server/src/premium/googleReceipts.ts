import { z } from 'zod';
import { APP_ID, HOUR_MS } from '../constants';
import { HttpError } from '../http/httpError';
import type { Clock } from '../utils/clock';
import { createExpiringCache, type ExpiringValue } from '../utils/expiringCache';
import { fetchAccessToken, type ServiceAccount } from './googleAccessToken';
import { isPremiumProduct } from './isPremiumProduct';

export interface PublisherApi {
  url: string;
  timeoutMs: number;
}

const DEFAULT_PUBLISHER_API: PublisherApi = {
  url: 'https://androidpublisher.googleapis.com',
  // With the model's 25 seconds, this stays within the app's 30.
  timeoutMs: 4000,
};
const TOKENS_PATH = `/androidpublisher/v3/applications/${APP_ID}/purchases/subscriptionsv2/tokens`;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
/** A cancelled subscription lasts until its paid period ends. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() })),
});

type Subscription = z.infer<typeof subscriptionSchema>;

/** Returns 0 when the subscription grants no Premium. */
function getPremiumExpiryMs({ subscriptionState, lineItems }: Subscription): number {
  const expiryTime = lineItems.find(item => isPremiumProduct(item.productId))?.expiryTime;
  return expiryTime && ENTITLED_STATES.includes(subscriptionState) ? expiryTime.getTime() : 0;
}

/** The returned function gives the subscription's id, or null unless Premium is active. */
export function createGoogleVerifier(
  serviceAccount: ServiceAccount,
  clock: Clock,
  { url, timeoutMs } = DEFAULT_PUBLISHER_API,
): (purchaseToken: string) => Promise<string | null> {
  const accessTokens = createExpiringCache<string>(clock);
  const subscriptionIds = createExpiringCache<string | null>(clock);

  async function fetchSubscription(purchaseToken: string): Promise<Subscription | null> {
    const signal = AbortSignal.timeout(timeoutMs);
    const accessToken = await accessTokens.getValue(serviceAccount.client_email, () =>
      fetchAccessToken(serviceAccount, clock.getNowMs(), signal),
    );
    const response = await fetch(`${url}${TOKENS_PATH}/${encodeURIComponent(purchaseToken)}`, {
      headers: { Authorization: `Bearer ${accessToken}` },
      signal,
    });
    const body = await response.text();
    return UNKNOWN_TOKEN_STATUSES.includes(response.status)
      ? null
      : subscriptionSchema.parse(JSON.parse(body));
  }

  async function loadSubscriptionId(purchaseToken: string): Promise<ExpiringValue<string | null>> {
    const subscription = await fetchSubscription(purchaseToken).catch(cause => {
      const message = 'Google Play is unreachable or refused the service account';
      throw new HttpError('service_unavailable', message, { cause });
    });
    const expiryMs = subscription ? getPremiumExpiryMs(subscription) : 0;
    const nowMs = clock.getNowMs();
    // A refusal expires at once, because a payment can activate the same token at any time.
    return {
      value: expiryMs > nowMs ? `google:${purchaseToken}` : null,
      expiresAtMs: Math.min(expiryMs, nowMs + HOUR_MS),
    };
  }

  return purchaseToken =>
    subscriptionIds.getValue(purchaseToken, () => loadSubscriptionId(purchaseToken));
}
