import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Mailer } from './mail/mailer';
import type { ModelClient } from './model/modelClient';
import type { ReceiptVerifier } from './premium/receiptVerifier';
import type { RateLimiter } from './rateLimits/rateLimiter';
import type { RateLimits } from './rateLimits/rateLimits';
import type { Clock } from './utils/clock';

export interface AppConfig {
  /** Keys the hashes of email codes and rate-limit counters. */
  hashSecret: string;
  supportEmail: string;
  trustedProxyCount: number;
  rateLimits: RateLimits;
  appleTeamId?: string;
  androidCertificateSha256?: string;
  appStoreUrl?: string;
}

/** Everything that the server needs from outside itself. Each entry point builds one. */
export interface AppDependencies {
  pool: Pool;
  mailer: Mailer;
  modelClient: ModelClient;
  receiptVerifier: ReceiptVerifier;
  clock: Clock;
  logger: Logger;
  config: AppConfig;
}

export interface AppContext extends AppDependencies {
  rateLimiter: RateLimiter;
}
