import { randomBytes } from 'node:crypto';
import { Client, DatabaseError, escapeIdentifier } from 'pg';
import { getDatabaseUrl } from './databaseUrl';

const MAINTENANCE_DATABASE_NAME = 'postgres';
const UNKNOWN_DATABASE_CODE = '3D000';
const TIMEOUT_MS = 30_000;

function getQuotedName(databaseUrl: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

/** Returns the URL of another database on the server at `DATABASE_URL`. */
function buildDatabaseUrl(databaseName: string): string {
  const serverUrl = getDatabaseUrl();
  return new URL(`/${databaseName}${new URL(serverUrl).search}`, serverUrl).href;
}

export async function runStatement(databaseUrl: string, sql: string): Promise<void> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: TIMEOUT_MS });
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

function runMaintenanceStatement(sql: string): Promise<void> {
  return runStatement(buildDatabaseUrl(MAINTENANCE_DATABASE_NAME), sql);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === UNKNOWN_DATABASE_CODE)) {
      throw error;
    }
    await runMaintenanceStatement(`CREATE DATABASE ${getQuotedName(databaseUrl)}`);
  }
}

/** Creates an empty database with a random name, or a copy of `templateUrl`, and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const databaseName = `stepmint_temporary_${randomBytes(6).toString('hex')}`;
  const templateClause = templateUrl ? `TEMPLATE ${getQuotedName(templateUrl)}` : '';
  await runMaintenanceStatement(`CREATE DATABASE ${databaseName} ${templateClause}`);
  return buildDatabaseUrl(databaseName);
}

/** Ends the current role's connections to the database, and waits until they have closed. */
export function terminateConnections(databaseUrl: string): Promise<void> {
  return runStatement(
    databaseUrl,
    `SELECT pg_terminate_backend(pid, ${TIMEOUT_MS}) FROM pg_stat_activity
     WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  // `WITH (FORCE)` is denied to an ordinary role whenever autovacuum is running in the database.
  await terminateConnections(databaseUrl);
  await runMaintenanceStatement(`DROP DATABASE ${getQuotedName(databaseUrl)}`);
}
