import express from 'express';
import pino from 'pino';
import { migrateDatabase } from '../server/src/db/migrateDatabase';
import { startServer } from '../server/src/http/startServer';
import { allowLoopbackOrigins } from './server/allowLoopbackOrigins';
import { createDevelopmentApp } from './server/createDevelopmentApp';
import { createDatabaseIfMissing } from './server/databases';
import { getDatabaseUrl } from './server/databaseUrl';
import { FakeMailer } from './server/FakeMailer';

async function runDevelopmentServer(): Promise<void> {
  const databaseUrl = getDatabaseUrl();
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    console.log(
      `The API is off: PostgreSQL is not available at DATABASE_URL (${message || code}). ` +
        'The preview uses its fake API instead. The README shows how to set up the database.',
    );
    return;
  }
  await migrateDatabase(databaseUrl);

  const logger = pino({ level: 'warn' });
  const mailer = new FakeMailer();
  const app = express()
    .use(allowLoopbackOrigins)
    .get('/dev/mail', (_request, response) => response.json(mailer.sentMails))
    .use(createDevelopmentApp(databaseUrl, logger, mailer));

  const host = process.env.HOST || '127.0.0.1';
  const port = Number(process.env.PORT || 3000);
  const { url } = await startServer(app, { host, port });
  console.log(`The API is running at ${url}. Sign-in codes appear here.`);
}

runDevelopmentServer().catch(error => {
  console.error(error);
  process.exit(1);
});
