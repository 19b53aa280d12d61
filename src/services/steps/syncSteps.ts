import { stepSyncRecord } from '../../db/records/stepSyncRecord';
import { recalculateStepDays } from '../../db/stepDays';
import { mergeStepIntervals } from '../../db/stepIntervals';
import { HOUR_MS, shiftDate, type TimeRange, toLocalDate, toStartOfDay } from '../../domain/dates';
import { getIntervalStartMs, splitIntoIntervals, STEP_INTERVAL_MS } from '../../domain/steps';
import type { Dependencies } from '../../platform/dependencies';
import { getProfile } from '../profile';

/** A sensor can deliver steps after a sync has passed their time, so syncs overlap. */
const SYNC_OVERLAP_MS = HOUR_MS;
const RETAINED_HISTORY_DAY_COUNT = 2;

/** A `full` sync also reads today and yesterday again, because Core Motion's history lags. */
type SyncScope = 'full' | 'incremental';

/** Copies the source's counts into the database. Idempotent: a stored count only grows. */
export function syncSteps(dependencies: Dependencies, scope: SyncScope): Promise<void> {
  const { clock, locks, stepSource, storage } = dependencies;

  return locks.runExclusive('steps', async () => {
    if ((await stepSource.getStatus()) !== 'granted') {
      return;
    }
    const nowMs = clock.getNowMs();
    const getMidnightMs = (dayOffset: number) =>
      toStartOfDay(shiftDate(toLocalDate(nowMs), dayOffset)).getTime();
    const state = (await stepSyncRecord.read(storage)) ?? {
      cutoffMs: getMidnightMs(0),
      trackingStartedAtMs: nowMs,
      lastSyncedAtMs: getMidnightMs(0),
    };

    // A cutoff in the future, left by a clock that was set back, would block all counting.
    const cutoffMs = Math.min(state.cutoffMs, nowMs);
    const recheckFromMs = scope === 'full' ? getMidnightMs(-1) : nowMs;
    const unsyncedFromMs = Math.min(state.lastSyncedAtMs, recheckFromMs) - SYNC_OVERLAP_MS;
    const startMs = Math.max(unsyncedFromMs, cutoffMs, await stepSource.getHistoryStartMs());
    const todayStartMs = Math.max(startMs, getMidnightMs(0));
    const endMs = getIntervalStartMs(nowMs) + STEP_INTERVAL_MS;

    await copySteps(dependencies, { startMs: todayStartMs, endMs });
    await copySteps(dependencies, { startMs, endMs: todayStartMs });
    await stepSyncRecord.write(storage, { ...state, cutoffMs, lastSyncedAtMs: nowMs });
    if (scope === 'full') {
      await stepSource.pruneHistory(getMidnightMs(-RETAINED_HISTORY_DAY_COUNT));
    }
  });
}

async function copySteps(dependencies: Dependencies, range: TimeRange): Promise<void> {
  const { clock, database, stepSource } = dependencies;
  const ranges = splitIntoIntervals(range);
  if (ranges.length === 0) {
    return;
  }
  const stepCounts = await stepSource.getStepCounts(ranges);
  const intervals = ranges.map(({ startMs }, index) => ({
    startMs: getIntervalStartMs(startMs),
    date: toLocalDate(startMs),
    stepCount: stepCounts[index] ?? 0,
  }));
  const { stepGoal } = await getProfile(dependencies);

  await database.runInTransaction(async transaction => {
    const changedDates = await mergeStepIntervals(transaction, intervals);
    const changedDays = changedDates.map(date => ({ date, stepGoal }));
    await recalculateStepDays(transaction, changedDays, clock.getNowMs());
  });
}
