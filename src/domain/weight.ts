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
