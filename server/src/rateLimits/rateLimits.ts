import { DAY_MS, HOUR_MS } from '../constants';

export const DEFAULT_RATE_LIMITS = {
  codeRequestsPerEmail: { maxCount: 5, windowMs: HOUR_MS },
  codeRequestsPerIp: { maxCount: 40, windowMs: HOUR_MS },
  codeAttemptsPerEmail: { maxCount: 20, windowMs: DAY_MS },
  codeAttemptsPerIp: { maxCount: 100, windowMs: HOUR_MS },
  inviteLookupsPerIp: { maxCount: 300, windowMs: HOUR_MS },
  newChallengesPerUser: { maxCount: 20, windowMs: DAY_MS },
  freeAnalysesPerIp: { maxCount: 30, windowMs: DAY_MS },
  freeAnalysesInTotal: { maxCount: 5000, windowMs: DAY_MS },
  receiptChecksPerIp: { maxCount: 600, windowMs: HOUR_MS },
  modelRequestsPerSubscription: { maxCount: 500, windowMs: DAY_MS },
  supportMailsPerIp: { maxCount: 10, windowMs: HOUR_MS },
};

export type RateLimits = typeof DEFAULT_RATE_LIMITS;
