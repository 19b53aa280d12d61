import { randomBytes } from 'node:crypto';
import { Client, DatabaseError, escapeIdentifier } from 'pg';
import { getDatabaseUrl } from './databaseUrl';

const MAINTENANCE_DATABASE_NAME = 'postgres';
const UNKNOWN_DATABASE_CODE = '3D000';

function getQuotedName(databaseUrl: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

/** Returns the URL of another database on the server at `DATABASE_URL`. */
function buildDatabaseUrl(databaseName: string): string {
  const serverUrl = getDatabaseUrl();
  return new URL(`/${databaseName}${new URL(serverUrl).search}`, serverUrl).href;
}

export async function runStatement(databaseUrl: string, sql: string): Promise<void> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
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

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceStatement(`DROP DATABASE ${getQuotedName(databaseUrl)} WITH (FORCE)`);
}
