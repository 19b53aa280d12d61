import type { DatedWeight } from '../weight';

/** A weight that another app rounded to 0.1 lb differs from the original by less than this. */
const SAME_WEIGHT_TOLERANCE_KG = 0.025;

export type ComparedWeight = DatedWeight &
  ({ status: 'new' } | { status: 'same' | 'different'; storedKg: number });

export function compareWithStored(
  weights: DatedWeight[],
  storedEntries: DatedWeight[],
): ComparedWeight[] {
  const storedKgByDate = new Map(storedEntries.map(({ date, kg }) => [date, kg]));
  return weights.map(weight => {
    const storedKg = storedKgByDate.get(weight.date);
    if (storedKg === undefined) {
      return { ...weight, status: 'new' };
    }
    const isSame = Math.abs(storedKg - weight.kg) < SAME_WEIGHT_TOLERANCE_KG;
    return { ...weight, status: isSame ? 'same' : 'different', storedKg };
  });
}
