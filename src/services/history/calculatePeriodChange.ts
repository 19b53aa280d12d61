import { subDays } from 'date-fns/subDays';
import { countDaysBetween, type DateRange, type LocalDate, shiftDate } from '../../domain/dates';
import { type DailyValue, type HistoryMetric, sumValues } from '../../domain/history';
import type { Dependencies } from '../../platform/dependencies';
import { listDailyValues, listTimedValues } from './metricValues';

interface Periods {
  metric: HistoryMetric;
  range: DateRange;
  days: DailyValue[];
  previousRange: DateRange;
  today: LocalDate;
}

/**
 * Returns the change from the same part of the previous period, where 0.08 is 8% more, or null if
 * there is nothing to compare. Each day is paired with the day at its index in the previous period.
 * A pair with an unknown day is left out, and today's counterpart ends at the current time of day.
 */
export async function calculatePeriodChange(
  dependencies: Dependencies,
  { metric, range, days, previousRange, today }: Periods,
): Promise<number | null> {
  const offsetDayCount = countDaysBetween(previousRange.startDate, range.startDate);
  const previousDays = await listDailyValues(dependencies, metric, previousRange);

  async function sumUntilCurrentTime(date: LocalDate): Promise<number> {
    const cutoffMs = subDays(dependencies.clock.getNowMs(), offsetDayCount).getTime();
    const timedValues = await listTimedValues(dependencies, metric, date);
    return sumValues(timedValues.filter(({ epochMs }) => epochMs <= cutoffMs));
  }

  let total = 0;
  let previousTotal = 0;
  for (const day of days) {
    const previousDate = shiftDate(day.date, -offsetDayCount);
    const previousDay = previousDays.find(({ date }) => date === previousDate);
    if (previousDay) {
      total += day.value;
      previousTotal +=
        day.date === today ? await sumUntilCurrentTime(previousDate) : previousDay.value;
    }
  }
  return previousTotal === 0 ? null : (total - previousTotal) / previousTotal;
}
