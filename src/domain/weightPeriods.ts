import {
  countDaysBetween,
  type DateRange,
  getTrailingRange,
  type LocalDate,
  shiftDate,
} from './dates';
import type { DatedWeight } from './weight';

export const WEIGHT_PERIODS = ['day', 'week', 'month', 'all'] as const;

export type WeightPeriod = (typeof WEIGHT_PERIODS)[number];
export type PagedWeightPeriod = Exclude<WeightPeriod, 'all'>;

const DAY_COUNT_BY_PERIOD: Record<PagedWeightPeriod, number> = { day: 1, week: 7, month: 30 };

/** Page 0 ends today, and each higher index is one period earlier. */
export function getWeightPageRange(
  period: PagedWeightPeriod,
  pageIndex: number,
  today: LocalDate,
): DateRange {
  const dayCount = DAY_COUNT_BY_PERIOD[period];
  return getTrailingRange(shiftDate(today, -pageIndex * dayCount), dayCount);
}

export function getWeightPageIndex(
  period: PagedWeightPeriod,
  date: LocalDate,
  today: LocalDate,
): number {
  return Math.floor(countDaysBetween(date, today) / DAY_COUNT_BY_PERIOD[period]);
}

/**
 * Returns the weights that the change over `range` spans: from the day before it, so that a week
 * is 7 days of change, or else the last two. `weights` must be in ascending date order.
 */
export function selectChangeWeights(weights: DatedWeight[], range: DateRange): DatedWeight[] {
  const baselineDate = shiftDate(range.startDate, -1);
  const weightsUntilEnd = weights.filter(({ date }) => date <= range.endDate);
  const weightsFromBaseline = weightsUntilEnd.filter(({ date }) => date >= baselineDate);
  return weightsFromBaseline.length > 1 ? weightsFromBaseline : weightsUntilEnd.slice(-2);
}
