import { MAX_DURATION_MIN, type WorkoutType } from '../../contract/analysis';
import { clamp, sumBy } from '../utils/math';
import type { DateRange, LocalDate } from './dates';
import type { NumberLimits } from './numbers';
import type { DistanceUnit } from './units';

export const MINUTES_PER_HOUR = 60;
const DURATION_STEP_MIN = 5;

export const DURATION_LIMITS: NumberLimits = { min: 1, max: MAX_DURATION_MIN, decimalCount: 0 };
/** Covers the formula's result for the longest run at the greatest weight. */
export const WORKOUT_KCAL_LIMITS: NumberLimits = { min: 0, max: 99_999, decimalCount: 0 };
export const DISTANCE_LIMITS: Record<DistanceUnit, NumberLimits> = {
  km: { min: 0, max: 1000, decimalCount: 2 },
  mi: { min: 0, max: 621.37, decimalCount: 2 },
};

const MET_BY_TYPE: Record<WorkoutType, number> = {
  walk: 3.5,
  run: 9.8,
  cycle: 7.5,
  strength: 5,
  other: 4,
};

export interface Workout {
  id: string;
  date: LocalDate;
  startedAtMs: number;
  type: WorkoutType;
  durationMin: number;
  distanceKm: number | null;
  kcal: number;
  /** True when the user typed `kcal`, so that an edit does not replace it with the formula's. */
  isKcalCustom: boolean;
  source: 'manual' | 'photo';
}

export interface WorkoutWeek {
  range: DateRange;
  /** Newest first. */
  workouts: Workout[];
}

export function calculateWorkoutKcal(
  { type, durationMin }: Pick<Workout, 'type' | 'durationMin'>,
  weightKg: number,
): number {
  return Math.round((MET_BY_TYPE[type] * weightKg * durationMin) / MINUTES_PER_HOUR);
}

export function hasDistance(type: WorkoutType): boolean {
  return type !== 'strength';
}

/** Returns the next multiple of `DURATION_STEP_MIN` in `direction`, within the limits. */
export function stepDuration(durationMin: number, direction: -1 | 1): number {
  const roundStepCount = direction === 1 ? Math.floor : Math.ceil;
  const stepCount = roundStepCount(durationMin / DURATION_STEP_MIN) + direction;
  return clamp(stepCount * DURATION_STEP_MIN, DURATION_LIMITS.min, DURATION_LIMITS.max);
}

export function calculateWorkoutTotals(workouts: Workout[]) {
  return {
    durationMin: sumBy(workouts, workout => workout.durationMin),
    distanceKm: sumBy(workouts, workout => workout.distanceKm ?? 0),
    kcal: sumBy(workouts, workout => workout.kcal),
  };
}
