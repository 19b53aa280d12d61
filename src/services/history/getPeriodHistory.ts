import { findFirstDates } from '../../db/statistics';
import { type DateRange, type LocalDate, shiftDate } from '../../domain/dates';
import {
  type DailyValue,
  getPeriodRange,
  type HistoryMetric,
  type HistoryPeriod,
  sumByHour,
} from '../../domain/history';
import { getKcalTargetOn } from '../../domain/kcalTargets';
import type { Dependencies } from '../../platform/dependencies';
import { getProfile } from '../profile';
import { calculatePeriodChange } from './calculatePeriodChange';
import { listDailyValues, listTimedValues } from './metricValues';

interface PeriodSelection {
  metric: HistoryMetric;
  period: HistoryPeriod;
  /** Any date inside the period. */
  date: LocalDate;
  today: LocalDate;
}

export interface PeriodHistory {
  metric: HistoryMetric;
  period: HistoryPeriod;
  range: DateRange;
  days: DailyValue[];
  /** Null unless the period is a day. */
  hourlyValues: number[] | null;
  /** The step goal or calorie target of the period's last known day. Null for burned kcal. */
  dailyGoal: number | null;
  changeFraction: number | null;
  /** The metric's earliest date, or null if it has no records. */
  firstDate: LocalDate | null;
  /** False while no metric has records. */
  hasAnyRecord: boolean;
}

export async function getPeriodHistory(
  dependencies: Dependencies,
  { metric, period, date, today }: PeriodSelection,
): Promise<PeriodHistory> {
  const profile = await getProfile(dependencies);
  const { stepGoal, weekStartDay } = profile;
  const range = getPeriodRange(period, date, weekStartDay);
  const previousRange = getPeriodRange(period, shiftDate(range.startDate, -1), weekStartDay);
  const [days, timedValues, firstDates] = await Promise.all([
    listDailyValues(dependencies, metric, range),
    period === 'day' ? listTimedValues(dependencies, metric, date) : null,
    findFirstDates(dependencies.database),
  ]);
  const periods = { metric, range, days, previousRange, today };
  const lastDay = days.at(-1);
  const goals = {
    steps: lastDay?.stepGoal ?? stepGoal,
    eaten: getKcalTargetOn(profile, lastDay?.date ?? range.endDate),
    burned: null,
  };

  return {
    metric,
    period,
    range,
    days,
    hourlyValues: timedValues && sumByHour(timedValues),
    dailyGoal: goals[metric],
    changeFraction: await calculatePeriodChange(dependencies, periods),
    firstDate: firstDates[metric],
    hasAnyRecord: Object.values(firstDates).some(firstDate => firstDate !== null),
  };
}
