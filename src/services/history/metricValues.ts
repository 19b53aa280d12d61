import { listDailyEatenKcal, listMeals } from '../../db/meals';
import { listStepDays } from '../../db/stepDays';
import { listStepIntervals } from '../../db/stepIntervals';
import { type DateRange, getDayRange, type LocalDate } from '../../domain/dates';
import type { DailyValue, HistoryMetric, TimedValue } from '../../domain/history';
import { calculateMealKcal } from '../../domain/meals';
import type { Dependencies } from '../../platform/dependencies';
import { listDailyActiveKcal } from '../listDailyActiveKcal';

/** Returns the dates of `range` that have records, in ascending order. */
export async function listDailyValues(
  dependencies: Dependencies,
  metric: HistoryMetric,
  range: DateRange,
): Promise<DailyValue[]> {
  switch (metric) {
    case 'steps': {
      const days = await listStepDays(dependencies.database, range);
      return days.map(({ date, stepCount, stepGoal }) => ({ date, value: stepCount, stepGoal }));
    }
    case 'eaten': {
      const days = await listDailyEatenKcal(dependencies.database, range);
      return days.map(({ date, kcal }) => ({ date, value: kcal }));
    }
    case 'burned': {
      const days = await listDailyActiveKcal(dependencies, range);
      return days
        .filter(day => day.timedKcal.length > 0)
        .map(({ date, kcal, isEstimated }) => ({ date, value: kcal, isEstimated }));
    }
  }
}

/** Returns the parts that add up to the daily value of `date`. */
export async function listTimedValues(
  dependencies: Dependencies,
  metric: HistoryMetric,
  date: LocalDate,
): Promise<TimedValue[]> {
  const range = getDayRange(date);
  switch (metric) {
    case 'steps': {
      const intervals = await listStepIntervals(dependencies.database, range);
      return intervals.map(({ startMs, stepCount }) => ({ epochMs: startMs, value: stepCount }));
    }
    case 'eaten': {
      const meals = await listMeals(dependencies.database, range);
      return meals.map(meal => ({ epochMs: meal.eatenAtMs, value: calculateMealKcal(meal.items) }));
    }
    case 'burned': {
      const days = await listDailyActiveKcal(dependencies, range);
      return days.flatMap(day => day.timedKcal);
    }
  }
}
