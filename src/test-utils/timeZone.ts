/** Has daylight saving and differs from UTC, so that code which confuses the two fails. */
export const DEFAULT_TIME_ZONE = 'Europe/Berlin';

/** Lasts until the end of the current test. */
export function setTimeZone(timeZone: string) {
  globalThis.setProcessTimeZone(timeZone);
}
