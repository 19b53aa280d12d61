export const MAX_CHALLENGE_DAY_COUNT = 365;

// This module computes in UTC, where every day has 24 hours.
const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const MIN_UTC_OFFSET_MS = -12 * HOUR_MS;
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;
const LATE_UPLOAD_WINDOW_MS = 24 * HOUR_MS;

export type ChallengeDateError = 'start_in_past' | 'end_before_start' | 'too_long';

function toUtcDate(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(0, 10);
}

/** Returns the earliest date that is still today in some time zone. */
export function getEarliestCurrentDate(nowMs: number): string {
  return toUtcDate(nowMs + MIN_UTC_OFFSET_MS);
}

/** Returns the latest date that has begun in some time zone. */
export function getLatestCurrentDate(nowMs: number): string {
  return toUtcDate(nowMs + MAX_UTC_OFFSET_MS);
}

/** Returns the earliest end date of a challenge that still accepts uploads. */
export function getEarliestOpenEndDate(nowMs: number): string {
  return getEarliestCurrentDate(nowMs - LATE_UPLOAD_WINDOW_MS);
}

export function isResultFinal(endDate: string, nowMs: number): boolean {
  return endDate < getEarliestOpenEndDate(nowMs);
}

export function isInviteExpired(endDate: string, nowMs: number): boolean {
  return endDate < getEarliestCurrentDate(nowMs);
}

/** Returns null when the dates are valid for a challenge created on `today`. */
export function findChallengeDateError(
  { startDate, endDate }: { startDate: string; endDate: string },
  today: string,
): ChallengeDateError | null {
  if (startDate < today) {
    return 'start_in_past';
  }
  if (endDate < startDate) {
    return 'end_before_start';
  }
  const dayCount = (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1;
  return dayCount > MAX_CHALLENGE_DAY_COUNT ? 'too_long' : null;
}
