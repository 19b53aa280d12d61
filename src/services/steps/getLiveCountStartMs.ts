import { stepSyncRecord } from '../../db/records/stepSyncRecord';
import { findLastIntervalOfOtherDate } from '../../db/stepIntervals';
import { type LocalDate, toStartOfDay } from '../../domain/dates';
import { STEP_INTERVAL_MS } from '../../domain/steps';
import type { Dependencies } from '../../platform/dependencies';

/**
 * Returns the instant from which every step belongs to `today`. That is midnight, unless earlier
 * steps were deleted, or were stored under another date before a time-zone change.
 */
export async function getLiveCountStartMs(
  { clock, database, storage }: Dependencies,
  today: LocalDate,
): Promise<number> {
  const nowMs = clock.getNowMs();
  const midnightMs = toStartOfDay(today).getTime();
  const syncState = await stepSyncRecord.read(storage);
  const otherDateInterval = await findLastIntervalOfOtherDate(database, today, {
    startMs: midnightMs,
    endMs: nowMs + STEP_INTERVAL_MS,
  });
  return Math.max(
    midnightMs,
    syncState ? Math.min(syncState.cutoffMs, nowMs) : 0,
    otherDateInterval ? otherDateInterval.startMs + STEP_INTERVAL_MS : 0,
  );
}
