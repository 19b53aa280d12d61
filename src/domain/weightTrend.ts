import { DAYS_PER_WEEK, countDaysBetween, type LocalDate, shiftDate } from './dates';
import type { DatedWeight } from './weight';
import { isTargetReached, type WeightTarget } from './weightTarget';

/** A weight from this many days earlier makes up less than 0.01% of the trend. */
export const TREND_WINDOW_DAY_COUNT = 90;

const SMOOTHING_FACTOR = 0.1;
const MIN_RATE_DAY_COUNT = 7;
const FORECAST_DAY_COUNT = 14;
const MAX_ENTRY_AGE_DAYS = 30;
/** A slower rate is displayed as 0.0 kg a week. */
const MIN_FORECAST_KG_PER_WEEK = 0.05;

export interface WeightForecast {
  /** The trend on the date of the latest entry. Null without entries. */
  trendKg: number | null;
  /** Negative for a loss. Needs 7 days of data and an entry in the last 30 days. */
  kgPerWeek: number | null;
  /** Needs 14 days of data and a trend that moves toward a target not yet reached. */
  targetDate: LocalDate | null;
}

// Every function takes `weights` in ascending date order.

/** Returns one weight a day, from the first date of `weights` to the last. */
function interpolateDailyKg(weights: DatedWeight[]): number[] {
  const dailyKg: number[] = [];
  weights.forEach(({ date, kg }, index) => {
    const next = weights[index + 1] ?? { date, kg };
    const dayCount = countDaysBetween(date, next.date);
    dailyKg.push(kg);
    for (let day = 1; day < dayCount; day++) {
      dailyKg.push(kg + ((next.kg - kg) * day) / dayCount);
    }
  });
  return dailyKg;
}

/** An exponential moving average of the interpolated weights. */
function calculateDailyTrendKg(weights: DatedWeight[]): number[] {
  const dailyTrendKg: number[] = [];
  for (const kg of interpolateDailyKg(weights)) {
    const previousKg = dailyTrendKg.at(-1) ?? kg;
    dailyTrendKg.push(previousKg + SMOOTHING_FACTOR * (kg - previousKg));
  }
  return dailyTrendKg;
}

function selectDates(
  dailyKg: number[],
  [firstWeight]: DatedWeight[],
  dates: LocalDate[],
): DatedWeight[] {
  return dates.flatMap(date => {
    const kg = firstWeight && dailyKg[countDaysBetween(firstWeight.date, date)];
    return kg === undefined ? [] : { date, kg };
  });
}

/** Leaves out the `dates` before the first weight and after the last. */
export function interpolateWeights(weights: DatedWeight[], dates: LocalDate[]): DatedWeight[] {
  return selectDates(interpolateDailyKg(weights), weights, dates);
}

/** Leaves out the `dates` before the first weight and after the last. */
export function calculateTrend(weights: DatedWeight[], dates: LocalDate[]): DatedWeight[] {
  return selectDates(calculateDailyTrendKg(weights), weights, dates);
}

export function calculateForecast(
  weights: DatedWeight[],
  target: WeightTarget | null,
  today: LocalDate,
): WeightForecast {
  const recentTrendKg = calculateDailyTrendKg(weights).slice(-FORECAST_DAY_COUNT);
  const [earlierTrendKg] = recentTrendKg;
  const trendKg = recentTrendKg.at(-1);
  const latest = weights.at(-1);
  if (latest === undefined || trendKg === undefined || earlierTrendKg === undefined) {
    return { trendKg: null, kgPerWeek: null, targetDate: null };
  }

  const entryAgeDays = countDaysBetween(latest.date, today);
  if (recentTrendKg.length < MIN_RATE_DAY_COUNT || entryAgeDays > MAX_ENTRY_AGE_DAYS) {
    return { trendKg, kgPerWeek: null, targetDate: null };
  }

  const kgPerDay = (trendKg - earlierTrendKg) / (recentTrendKg.length - 1);
  const kgPerWeek = kgPerDay * DAYS_PER_WEEK;
  const isApproachingTarget =
    target !== null &&
    !isTargetReached(target, latest.kg) &&
    kgPerWeek * Math.sign(target.targetKg - trendKg) >= MIN_FORECAST_KG_PER_WEEK;
  if (recentTrendKg.length < FORECAST_DAY_COUNT || !isApproachingTarget) {
    return { trendKg, kgPerWeek, targetDate: null };
  }

  const remainingDayCount = Math.ceil((target.targetKg - trendKg) / kgPerDay) - entryAgeDays;
  return { trendKg, kgPerWeek, targetDate: shiftDate(today, Math.max(remainingDayCount, 1)) };
}
