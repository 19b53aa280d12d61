import type { LocalDate } from './dates';
import type { NumberLimits } from './numbers';
import type { WeightUnit } from './units';

export const MIN_WEIGHT_KG = 20;
export const MAX_WEIGHT_KG = 400;
const ESTIMATED_WEIGHT_KG = 70;
/** Just under 0.1 lb: the rounding between a target in one unit and an entry in the other. */
const TARGET_TOLERANCE_KG = 0.045;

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

/** True when `kg` is at the target or past it, seen from the starting weight. */
export function isTargetReached({ targetKg, startKg }: WeightTarget, kg: number): boolean {
  const isPastTarget = Math.sign(kg - targetKg) === Math.sign(targetKg - startKg);
  return isPastTarget || Math.abs(kg - targetKg) < TARGET_TOLERANCE_KG;
}
