import type { AppConfig } from '../../server/src/dependencies';
import { DEFAULT_RATE_LIMITS, type RateLimits } from '../../server/src/rateLimits/rateLimits';

// Every request of a browser test comes from one address.
const looseRateLimits = Object.fromEntries(
  Object.entries(DEFAULT_RATE_LIMITS).map(([limitName, limit]) => [
    limitName,
    { ...limit, maxCount: 100_000 },
  ]),
) as RateLimits;

export const DEVELOPMENT_CONFIG: AppConfig = {
  hashSecret: 'development-only-hash-secret',
  supportEmail: 'support@stepmint.example',
  trustedProxyCount: 0,
  rateLimits: looseRateLimits,
};
