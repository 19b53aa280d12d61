import { stepSyncRecord } from '../../db/records/stepSyncRecord';
import { getStepsUpdatedAtMs } from '../../db/stepDays';
import { listStepIntervalsByTime } from '../../db/stepIntervals';
import { MINUTE_MS } from '../../domain/dates';
import type { RecentSteps } from '../../domain/reminders/planReminders';
import { getIntervalStartMs, STEP_INTERVAL_MS } from '../../domain/steps';
import type { Dependencies } from '../../platform/dependencies';

interface Options {
  inactivityMin: number;
  /** Null while steps are off. */
  trackingResumedAtMs: number | null;
}

/** Returns null while steps are off, and before the first sync. */
export async function getRecentSteps(
  { clock, database, storage }: Dependencies,
  { inactivityMin, trackingResumedAtMs }: Options,
): Promise<RecentSteps | null> {
  // Read before the intervals, so that they hold every step up to `lastSyncedAtMs`.
  const syncState = await stepSyncRecord.read(storage);
  if (syncState === null || trackingResumedAtMs === null) {
    return null;
  }
  const nowMs = clock.getNowMs();
  const intervals = await listStepIntervalsByTime(database, {
    startMs: getIntervalStartMs(nowMs - inactivityMin * MINUTE_MS),
    endMs: getIntervalStartMs(nowMs) + STEP_INTERVAL_MS,
  });
  const trackingStartedAtMs = Math.max(syncState.trackingStartedAtMs, trackingResumedAtMs);

  return {
    intervals,
    updatedAtMs: await getStepsUpdatedAtMs(database),
    syncedAtMs: syncState.lastSyncedAtMs,
    // A start in the future, left by a clock that was set back, would block every nudge.
    trackingStartedAtMs: Math.min(trackingStartedAtMs, nowMs),
  };
}
