import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { HttpError } from '../http/httpError';
import { hashWithSecret } from '../utils/hashWithSecret';
import type { RateLimits } from './rateLimits';

/** One IPv6 customer controls a whole /56 prefix. */
const IPV6_PREFIX_BYTE_COUNT = 7;

type LimitName = keyof RateLimits;

/** Both methods reject with `rate_limited` once the count exceeds the limit. */
export interface RateLimiter {
  countByKey(limitName: LimitName, key: string): Promise<void>;
  countByIp(limitName: LimitName, request: Request): Promise<void>;
}

function getIpKey(ip = ''): string {
  return ipaddr.isValid(ip)
    ? ipaddr.process(ip).toByteArray().slice(0, IPV6_PREFIX_BYTE_COUNT).join('.')
    : ip;
}

/** Counters live in PostgreSQL, so every instance shares them. */
export function createRateLimiter(
  pool: Pool,
  { rateLimits, hashSecret }: { rateLimits: RateLimits; hashSecret: string },
): RateLimiter {
  const limiters = Object.fromEntries(
    Object.entries(rateLimits).map(([limitName, { maxCount, windowMs }]) => [
      limitName,
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: limitName,
        points: maxCount,
        duration: windowMs / 1000,
      }),
    ]),
  ) as Record<LimitName, RateLimiterPostgres>;

  async function countByKey(limitName: LimitName, key: string): Promise<void> {
    try {
      await limiters[limitName].consume(hashWithSecret(hashSecret, key));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) {
        throw rejection;
      }
      const message = `${limitName} is limited to ${rateLimits[limitName].maxCount}`;
      const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
      throw new HttpError('rate_limited', message, { retryAfterSeconds });
    }
  }

  return {
    countByKey,
    countByIp: (limitName, request) => countByKey(limitName, getIpKey(request.ip)),
  };
}
