import type { LocalDate } from './dates';
import { type DatedWeight, MAX_WEIGHT_KG, MIN_WEIGHT_KG } from './weight';

/** Just under 0.1 lb. It covers the rounding of a target that was set in the other unit. */
const TOLERANCE_KG = 0.045;

export interface WeightTarget {
  targetKg: number;
  /** The weight from which progress is measured. It gives the direction: a loss or a gain. */
  startKg: number;
  /** The date of the entry that `startKg` was copied from. */
  startEntryDate: LocalDate;
  /** The date on which `targetKg` was set. An earlier entry does not earn the badge. */
  startDate: LocalDate;
}

interface TargetInput {
  targetKg: number;
  latestWeight: DatedWeight;
  previousTarget: WeightTarget | null;
  today: LocalDate;
}

/** A changed target keeps the progress that the user has already made toward it. */
export function createWeightTarget(input: TargetInput): WeightTarget {
  const { targetKg, latestWeight, previousTarget, today } = input;
  const hasProgress =
    previousTarget !== null &&
    Math.sign(latestWeight.kg - previousTarget.startKg) === Math.sign(targetKg - latestWeight.kg);
  return hasProgress
    ? { ...previousTarget, targetKg, startDate: today }
    : { targetKg, startKg: latestWeight.kg, startEntryDate: latestWeight.date, startDate: today };
}

export function isAtTarget(kg: number, targetKg: number): boolean {
  return Math.abs(kg - targetKg) <= TOLERANCE_KG;
}

/** Returns the weights that are at the target or past it, seen from the starting weight. */
export function getReachedRange({ targetKg, startKg }: WeightTarget) {
  return targetKg > startKg
    ? { minKg: targetKg - TOLERANCE_KG, maxKg: MAX_WEIGHT_KG }
    : { minKg: MIN_WEIGHT_KG, maxKg: targetKg + TOLERANCE_KG };
}

export function isTargetReached(target: WeightTarget, kg: number): boolean {
  const { minKg, maxKg } = getReachedRange(target);
  return kg >= minKg && kg <= maxKg;
}

/** Returns 0 at the starting weight or behind it, and 1 at the target or past it. */
export function calculateTargetFraction(target: WeightTarget, kg: number): number {
  const { startKg, targetKg } = target;
  return isTargetReached(target, kg) ? 1 : Math.max((kg - startKg) / (targetKg - startKg), 0);
}
