import {
  DAYS_PER_WEEK,
  getTrailingRange,
  getWeekRange,
  listDates,
  type LocalDate,
  shiftDate,
  toStartOfDay,
} from '../../domain/dates';
import { calculateDailyAverage, type HistoryMetric } from '../../domain/history';
import type { Dependencies } from '../../platform/dependencies';
import { getProfile } from '../profile';
import { listDailyValues } from './metricValues';

export const AVERAGE_DAY_COUNT = 30;
export const MIN_PATTERN_DAY_COUNT = 7;
const PATTERN_DAY_COUNT = 8 * DAYS_PER_WEEK;

export interface WeekdayAverage {
  /** The weekday's date in the current week. */
  date: LocalDate;
  /** Null when the weekday has no records. */
  average: number | null;
}

export interface MetricInsights {
  metric: HistoryMetric;
  /** Null until a day with records has ended. */
  dailyAverage: number | null;
  /** Starts on the user's first weekday. Null with fewer than `MIN_PATTERN_DAY_COUNT` days. */
  weekdayAverages: WeekdayAverage[] | null;
}

export async function getMetricInsights(
  dependencies: Dependencies,
  { metric, today }: { metric: HistoryMetric; today: LocalDate },
): Promise<MetricInsights> {
  const { weekStartDay } = await getProfile(dependencies);
  const patternRange = getTrailingRange(shiftDate(today, -1), PATTERN_DAY_COUNT);
  const days = await listDailyValues(dependencies, metric, patternRange);
  const averageStartDate = shiftDate(today, -AVERAGE_DAY_COUNT);
  const recentDays = days.filter(day => day.date >= averageStartDate);

  const weekdays = days.map(day => toStartOfDay(day.date).getDay());
  const weekdayAverages = listDates(getWeekRange(today, weekStartDay)).map(date => {
    const weekday = toStartOfDay(date).getDay();
    const matchingDays = days.filter((_, index) => weekdays[index] === weekday);
    return { date, average: calculateDailyAverage(matchingDays, today) };
  });

  return {
    metric,
    dailyAverage: calculateDailyAverage(recentDays, today),
    weekdayAverages: days.length >= MIN_PATTERN_DAY_COUNT ? weekdayAverages : null,
  };
}
