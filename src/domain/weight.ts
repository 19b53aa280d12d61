import { clamp } from '../utils/math';
import type { LocalDate } from './dates';
import type { NumberLimits } from './numbers';
import { convertFromKg, type WeightUnit } from './units';

export const MIN_WEIGHT_KG = 20;
export const MAX_WEIGHT_KG = 400;
const ESTIMATED_WEIGHT_KG = 70;

/** The pound limits are the kilogram limits, rounded inwards. */
export const WEIGHT_LIMITS: Record<WeightUnit, NumberLimits> = {
  kg: { min: MIN_WEIGHT_KG, max: MAX_WEIGHT_KG, decimalCount: 1 },
  lb: { min: 44.1, max: 881.8, decimalCount: 1 },
};

export interface DatedWeight {
  date: LocalDate;
  kg: number;
}

export interface WeightEntry extends DatedWeight {
  id: string;
}

export interface WeightTarget {
  targetKg: number;
  /** The weight when the target was set. It tells a loss from a gain. */
  startKg: number;
  startDate: LocalDate;
}

/** The weight that a date's calorie formulas use. */
export interface FormulaWeight {
  kg: number;
  isEstimated: boolean;
}

/** `entries` must be in ascending date order. */
export function selectFormulaWeight(entries: WeightEntry[], date: LocalDate): FormulaWeight {
  const entry = entries.filter(candidate => candidate.date <= date).at(-1) ?? entries[0];
  return { kg: entry?.kg ?? ESTIMATED_WEIGHT_KG, isEstimated: entry === undefined };
}

/** Subtracts the weights as they are displayed, so that the three numbers on screen add up. */
export function calculateWeightChange(fromKg: number, toKg: number, unit: WeightUnit): number {
  const toTenths = (kg: number) => Math.round(convertFromKg(kg, unit) * 10);
  return (toTenths(toKg) - toTenths(fromKg)) / 10;
}

/** Returns the next multiple of `step` in its direction. `value` and `step` are in `unit`. */
export function stepWeightValue(value: number | null, step: number, unit: WeightUnit): number {
  const { min, max } = WEIGHT_LIMITS[unit];
  // Whole tenths avoid floating-point error: 75.3 / 0.1 is not 753.
  const valueTenths = Math.round((value ?? convertFromKg(ESTIMATED_WEIGHT_KG, unit)) * 10);
  const stepTenths = Math.round(step * 10);
  return clamp(((Math.floor(valueTenths / stepTenths) + 1) * stepTenths) / 10, min, max);
}

/** A changed target keeps the progress that the user has already made toward it. */
export function createWeightTarget(
  targetKg: number,
  current: DatedWeight,
  previousTarget: WeightTarget | null,
): WeightTarget {
  const hasProgress =
    previousTarget !== null &&
    Math.sign(current.kg - previousTarget.startKg) === Math.sign(targetKg - current.kg);
  const startKg = hasProgress ? previousTarget.startKg : current.kg;
  return { targetKg, startKg, startDate: current.date };
}

/** True when `kg` is at the target or past it, seen from the starting weight. */
export function isTargetReached({ targetKg, startKg }: WeightTarget, kg: number): boolean {
  return targetKg > startKg ? kg >= targetKg : kg <= targetKg;
}

/** Returns 0 at the starting weight or behind it, and 1 at the target or past it. */
export function calculateTargetFraction(target: WeightTarget, kg: number): number {
  const { startKg, targetKg } = target;
  if (isTargetReached(target, kg)) {
    return 1;
  }
  return Math.max(1 - Math.abs(targetKg - kg) / Math.abs(targetKg - startKg), 0);
}
