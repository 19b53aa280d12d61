import {
  type DateRange,
  HOUR_MS,
  listDates,
  type LocalDate,
  MINUTE_MS,
  shiftDate,
  toLocalDate,
} from '../dates';
import { STEP_INTERVAL_MS, type StepInterval } from '../steps';
import { findNudgeTime } from './findNudgeTime';
import type { ReminderSettings } from './reminderSettings';
import { toInstantMs } from './timeOfDay';

/** An inactivity window with fewer steps leads to a nudge. */
export const MIN_ACTIVE_STEP_COUNT = 250;
const MIN_NUDGE_GAP_MS = 2 * HOUR_MS;
const WEIGH_IN_REMINDER_COUNT = 14;
/** After this time the stored steps can be behind the sensor's, as when the app has just opened. */
const MAX_SYNC_AGE_MS = MINUTE_MS;

export interface RecentSteps {
  /** The intervals that overlap the inactivity window, oldest first. */
  intervals: StepInterval[];
  /** No stored step is later than this. */
  updatedAtMs: number;
  syncedAtMs: number;
  trackingStartedAtMs: number;
}

interface PlanInput {
  settings: ReminderSettings;
  nowMs: number;
  /** Null while steps are off. */
  steps: RecentSteps | null;
  lastNudgeAtMs: number | null;
  /** The dates in `getWeighInRange` that have a weight entry. */
  weighedDates: LocalDate[];
  maxDeliveryDelayMs: number;
}

interface NudgePlan {
  isNudgeDueNow: boolean;
  /** When the following nudge is due, if no more steps arrive. */
  nextNudgeAtMs: number | null;
  /**
   * When to schedule it. If a late delivery at `nextNudgeAtMs` could fall in quiet hours, this is a
   * later time, and only a sync shows the earlier nudge.
   */
  nudgeAlarmAtMs: number | null;
}

export interface ReminderPlan extends NudgePlan {
  weighInTimesMs: number[];
}

const NO_NUDGE: NudgePlan = { isNudgeDueNow: false, nextNudgeAtMs: null, nudgeAlarmAtMs: null };

export function planReminders(input: PlanInput): ReminderPlan {
  return { ...planNudge(input), weighInTimesMs: planWeighIns(input) };
}

export function getWeighInRange(today: LocalDate): DateRange {
  return { startDate: today, endDate: shiftDate(today, WEIGH_IN_REMINDER_COUNT) };
}

function planWeighIns({ settings: { weighInTime }, nowMs, weighedDates }: PlanInput): number[] {
  if (weighInTime === null) {
    return [];
  }
  return listDates(getWeighInRange(toLocalDate(nowMs)))
    .filter(date => !weighedDates.includes(date))
    .map(date => toInstantMs(date, weighInTime))
    .filter(dueAtMs => dueAtMs > nowMs)
    .slice(0, WEIGH_IN_REMINDER_COUNT);
}

function planNudge(input: PlanInput): NudgePlan {
  const { settings, nowMs, steps, lastNudgeAtMs, maxDeliveryDelayMs } = input;
  if (!settings.isNudgeEnabled || steps === null) {
    return NO_NUDGE;
  }
  const windowStartMs = Math.max(steps.trackingStartedAtMs, findLastActiveTime(steps) ?? 0);
  const isSynced = nowMs - steps.syncedAtMs <= MAX_SYNC_AGE_MS;
  const earliestMs = Math.max(
    // The delay lets a pending sync move the nudge before the user sees it.
    isSynced ? nowMs : nowMs + MAX_SYNC_AGE_MS,
    windowStartMs + settings.inactivityMin * MINUTE_MS,
    (lastNudgeAtMs ?? 0) + MIN_NUDGE_GAP_MS,
  );

  const isNudgeDueNow = earliestMs === nowMs && findNudgeTime(settings, nowMs) === nowMs;
  const nextEarliestMs = isNudgeDueNow ? nowMs + MIN_NUDGE_GAP_MS : earliestMs;
  return {
    isNudgeDueNow,
    nextNudgeAtMs: findNudgeTime(settings, nextEarliestMs),
    nudgeAlarmAtMs: findNudgeTime(settings, nextEarliestMs, maxDeliveryDelayMs),
  };
}

/**
 * Returns the latest possible time of the 250th most recent step, so that a nudge is never early.
 * It is a whole minute, so that the plan does not change with every step of a walk.
 */
function findLastActiveTime({ intervals, updatedAtMs }: RecentSteps): number | null {
  let stepCount = 0;
  for (const interval of [...intervals].reverse()) {
    stepCount += interval.stepCount;
    if (stepCount >= MIN_ACTIVE_STEP_COUNT) {
      const latestMs = Math.min(interval.startMs + STEP_INTERVAL_MS, updatedAtMs);
      return Math.ceil(latestMs / MINUTE_MS) * MINUTE_MS;
    }
  }
  return null;
}
