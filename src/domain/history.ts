import { sumBy } from '../utils/math';
import {
  type DateRange,
  getDayRange,
  getMonthRange,
  getWeekRange,
  type LocalDate,
  type WeekStartDay,
} from './dates';

export const HISTORY_METRICS = ['steps', 'eaten', 'burned'] as const;
export const HISTORY_PERIODS = ['day', 'week', 'month'] as const;

const HOURS_PER_DAY = 24;

export type HistoryMetric = (typeof HISTORY_METRICS)[number];
export type HistoryPeriod = (typeof HISTORY_PERIODS)[number];

/** A date's total of one metric. A date without records is unknown and has no `DailyValue`. */
export interface DailyValue {
  date: LocalDate;
  value: number;
  /** For steps: the goal that applied on this date. */
  stepGoal?: number;
  /** For burned kcal: true when the formula used the default weight. */
  isEstimated?: boolean;
}

/** The part of a date's total that belongs to one instant. */
export interface TimedValue {
  epochMs: number;
  value: number;
}

export function getPeriodRange(
  period: HistoryPeriod,
  date: LocalDate,
  weekStartDay: WeekStartDay,
): DateRange {
  switch (period) {
    case 'day':
      return getDayRange(date);
    case 'week':
      return getWeekRange(date, weekStartDay);
    case 'month':
      return getMonthRange(date);
  }
}

export function sumValues(items: { value: number }[]): number {
  return sumBy(items, item => item.value);
}

/** Returns one total for each hour on the clock. An hour that daylight saving repeats has one. */
export function sumByHour(timedValues: TimedValue[]): number[] {
  return Array.from({ length: HOURS_PER_DAY }, (_, hour) =>
    sumValues(timedValues.filter(({ epochMs }) => new Date(epochMs).getHours() === hour)),
  );
}

/** Leaves out `today`, which is unfinished. Returns null without a finished day. */
export function calculateDailyAverage(days: DailyValue[], today: LocalDate): number | null {
  const finishedDays = days.filter(day => day.date < today);
  return finishedDays.length === 0 ? null : sumValues(finishedDays) / finishedDays.length;
}

export function isBelowStepGoal({ value, stepGoal }: DailyValue): boolean {
  return stepGoal !== undefined && value < stepGoal;
}

/** Returns the first of the items with the greatest value. */
export function findHighest<Item extends { value: number | null }>(
  items: Item[],
): Item | undefined {
  const maxValue = Math.max(...items.map(item => item.value ?? 0));
  return items.find(item => item.value === maxValue);
}
