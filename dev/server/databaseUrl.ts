const DEFAULT_DATABASE_URL = 'postgres://stepmint:stepmint@127.0.0.1:5432/stepmint_dev';

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}
