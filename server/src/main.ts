import pino from 'pino';
import { loadConfig } from './config';
import { createApp } from './createApp';
import { createPool } from './db/createPool';
import { migrateDatabase } from './db/migrateDatabase';
import { startServer } from './http/startServer';
import { createSmtpMailer } from './mail/mailer';
import { createChatCompletionsClient } from './model/chatCompletionsClient';
import { createReceiptVerifier } from './premium/receiptVerifier';
import { systemClock } from './utils/clock';

const logger = pino();

async function runServer(): Promise<void> {
  const config = loadConfig(process.env);
  await migrateDatabase(config.databaseUrl);

  const pool = createPool(config.databaseUrl, logger);
  const app = createApp({
    pool,
    mailer: createSmtpMailer(config.smtp),
    modelClient: createChatCompletionsClient(config.model),
    receiptVerifier: createReceiptVerifier(config.stores, systemClock),
    clock: systemClock,
    logger,
    config: config.app,
  });
  const server = await startServer(app, config);

  const shutdownSignal = new Promise(resolve => {
    process.once('SIGTERM', resolve);
    process.once('SIGINT', resolve);
  });
  logger.info({ url: server.url }, 'Server started');

  logger.info({ signal: await shutdownSignal }, 'Server stopping');
  await server.stopServer();
  await pool.end();
}

runServer().catch(error => {
  logger.fatal(error);
  process.exit(1);
});
