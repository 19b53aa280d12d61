import type { LocalDate } from './dates';
import type { NumberLimits } from './numbers';
import type { WeightUnit } from './units';

export const MIN_WEIGHT_KG = 20;
export const MAX_WEIGHT_KG = 400;
const ESTIMATED_WEIGHT_KG = 70;

/** The pound limits are the kilogram limits, rounded inwards. */
export const WEIGHT_LIMITS: Record<WeightUnit, NumberLimits> = {
  kg: { min: MIN_WEIGHT_KG, max: MAX_WEIGHT_KG, decimalCount: 1 },
  lb: { min: 44.1, max: 881.8, decimalCount: 1 },
};

export interface WeightEntry {
  id: string;
  date: LocalDate;
  kg: number;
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
