import { countDaysBetween } from './dates';
import type { DatedWeight } from './weight';

/** Each bucket gives two points, and is about 5 pt wide on a phone. */
const BUCKET_COUNT = 60;

/**
 * Reduces a long history to its first and last weight, and the lowest and highest weight of each
 * equal date range. `weights` is in ascending date order.
 */
export function sampleWeights(weights: DatedWeight[]): DatedWeight[] {
  const first = weights[0];
  const last = weights.at(-1);
  if (!first || !last || weights.length <= 2 * BUCKET_COUNT) {
    return weights;
  }

  const daysPerBucket = (countDaysBetween(first.date, last.date) + 1) / BUCKET_COUNT;
  const buckets = Array.from({ length: BUCKET_COUNT }, (): DatedWeight[] => []);
  for (const weight of weights) {
    buckets[Math.floor(countDaysBetween(first.date, weight.date) / daysPerBucket)]?.push(weight);
  }

  const sample = new Set<DatedWeight | undefined>([first, last]);
  for (const bucket of buckets) {
    bucket.sort((left, right) => left.kg - right.kg);
    sample.add(bucket[0]).add(bucket.at(-1));
  }
  return weights.filter(weight => sample.has(weight));
}
