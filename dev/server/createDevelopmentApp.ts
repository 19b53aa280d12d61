import type { Express } from 'express';
import type { Logger } from 'pino';
import { createApp } from '../../server/src/createApp';
import { createPool } from '../../server/src/db/createPool';
import { systemClock } from '../../server/src/utils/clock';
import { DEVELOPMENT_CONFIG } from './developmentConfig';
import { FakeMailer } from './FakeMailer';
import { fakeModelClient } from './fakeModelClient';
import { testReceiptVerifier } from './testReceiptVerifier';

/** The real app on PostgreSQL, with a fake mailer, model and receipt verifier. */
export function createDevelopmentApp(
  databaseUrl: string,
  logger: Logger,
  mailer = new FakeMailer(),
): Express {
  return createApp({
    pool: createPool(databaseUrl, logger),
    mailer,
    modelClient: fakeModelClient,
    receiptVerifier: testReceiptVerifier,
    clock: systemClock,
    logger,
    config: DEVELOPMENT_CONFIG,
  });
}
