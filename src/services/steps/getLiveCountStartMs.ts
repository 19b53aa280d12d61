import { stepSyncRecord } from '../../db/records/stepSyncRecord';
import { listStepIntervalsByTime } from '../../db/stepIntervals';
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
  const intervals = await listStepIntervalsByTime(database, {
    startMs: midnightMs,
    endMs: nowMs + STEP_INTERVAL_MS,
  });
  const otherDateInterval = intervals.filter(interval => interval.date !== today).at(-1);
  return Math.max(
    midnightMs,
    syncState ? Math.min(syncState.cutoffMs, nowMs) : 0,
    otherDateInterval ? otherDateInterval.startMs + STEP_INTERVAL_MS : 0,
  );
}
