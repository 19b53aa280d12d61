import path from 'node:path';

/** The iOS bundle identifier and the Android package name. */
export const APP_ID = 'app.stepmint';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// These resolve alike from src/ and from the bundle in dist/.
export const MIGRATIONS_DIRECTORY = path.join(__dirname, '../migrations');
export const PUBLIC_DIRECTORY = path.join(__dirname, '../public');
