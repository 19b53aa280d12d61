import { randomUUID } from 'node:crypto';
import pino from 'pino';
import supertest from 'supertest';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { fakeModelClient } from '../../../dev/server/fakeModelClient';
import { testReceiptVerifier } from '../../../dev/server/testReceiptVerifier';
import { createSession } from '../account/sessions';
import { findOrCreateUser, setDisplayName } from '../account/users';
import { MINUTE_MS } from '../constants';
import { createApp } from '../createApp';
import { createPool } from '../db/createPool';
import { createSmtpMailer } from '../mail/mailer';
import { DEFAULT_RATE_LIMITS } from '../rateLimits/rateLimits';
import { registerCleanup } from './cleanups';
import { startHttpServer, startSmtpServer } from './loopbackServers';
import { getTestDatabaseUrl } from './testDatabase';

export const JPEG_BASE64 = '/9j/4AAQSkZJRgABAQ==';

function createRateLimits(maxCounts) {
  return Object.fromEntries(
    Object.entries(DEFAULT_RATE_LIMITS).map(([limitName, limit]) => [
      limitName,
      { ...limit, maxCount: maxCounts[limitName] ?? limit.maxCount },
    ]),
  );
}

/**
 * Starts the real app on PostgreSQL and a loopback SMTP server, at noon UTC on 8 January 2027.
 * `maxCounts` overrides rate limits by name.
 */
export async function startTestApp({
  receiptVerifier = testReceiptVerifier,
  databaseUrl = getTestDatabaseUrl(),
  maxCounts = {},
  config = {},
} = {}) {
  const logLines = [];
  const logger = pino({ base: null, timestamp: false }, { write: line => logLines.push(line) });
  const clock = new FakeClock('2027-01-08T12:00Z');
  const generateText = jest.fn(fakeModelClient.generateText);
  const smtp = await startSmtpServer();
  // The default timeout can elapse while concurrent requests queue on a busy CPU.
  const pool = createPool(databaseUrl, logger, MINUTE_MS);
  registerCleanup(() => pool.end());

  const url = await startHttpServer(
    createApp({
      pool,
      mailer: createSmtpMailer({
        host: '127.0.0.1',
        port: smtp.port,
        isTlsRequired: false,
        fromAddress: 'hello@stepmint.example',
      }),
      modelClient: { generateText },
      receiptVerifier,
      clock,
      logger,
      config: {
        hashSecret: 'test-secret',
        supportEmail: 'support@stepmint.example',
        trustedProxyCount: 0,
        rateLimits: createRateLimits(maxCounts),
        ...config,
      },
    }),
  );

  /** Returns a signed-in user, whose `api` sends the bearer token. */
  async function addUser(displayName) {
    const { id, email } = await findOrCreateUser(pool, `${randomUUID()}@example.com`);
    await setDisplayName(pool, id, displayName);
    const token = await createSession({ pool, clock }, id);
    return { id, email, token, api: supertest.agent(url).auth(token, { type: 'bearer' }) };
  }

  async function listRows(tableName) {
    return (await pool.query(`SELECT * FROM ${tableName}`)).rows;
  }

  return { url, api: supertest(url), pool, clock, smtp, generateText, logLines, addUser, listRows };
}
