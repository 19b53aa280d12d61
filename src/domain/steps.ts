import { type LocalDate, MINUTE_MS, type TimeRange } from './dates';

/** Every time zone's midnight is a multiple of this, so no interval spans two dates. */
export const STEP_INTERVAL_MS = 15 * MINUTE_MS;

const WALKING_STEPS_PER_MINUTE = 100;
const CM_PER_KM = 100_000;

export interface StepInterval {
  startMs: number;
  /** The local date at the interval's first write. */
  date: LocalDate;
  stepCount: number;
}

export interface StepDay {
  date: LocalDate;
  stepCount: number;
  /** The goal that applied on this date. */
  stepGoal: number;
}

export function getIntervalStartMs(epochMs: number): number {
  return Math.floor(epochMs / STEP_INTERVAL_MS) * STEP_INTERVAL_MS;
}

/** Splits `range` at interval boundaries. The first and last parts can be shorter. */
export function splitIntoIntervals(range: TimeRange): TimeRange[] {
  const parts: TimeRange[] = [];
  let startMs = range.startMs;
  while (startMs < range.endMs) {
    const endMs = Math.min(getIntervalStartMs(startMs) + STEP_INTERVAL_MS, range.endMs);
    parts.push({ startMs, endMs });
    startMs = endMs;
  }
  return parts;
}

export function calculateDistanceKm(stepCount: number, strideCm: number): number {
  return (stepCount * strideCm) / CM_PER_KM;
}

export function estimateWalkMinutes(stepCount: number): number {
  return Math.ceil(stepCount / WALKING_STEPS_PER_MINUTE);
}
