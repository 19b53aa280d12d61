import { listDailyEatenKcal } from '../db/meals';
import { listStepDays } from '../db/stepDays';
import { getDayRange, getWeekRange, type LocalDate } from '../domain/dates';
import type { Dependencies } from '../platform/dependencies';
import { sumBy } from '../utils/math';
import { listDailyActiveKcal } from './listDailyActiveKcal';
import { getProfile } from './profile';
import { getCurrentStreak } from './steps/getCurrentStreak';

export interface TodaySummary {
  date: LocalDate;
  stepCount: number;
  weekStepCount: number;
  streakDayCount: number;
  activeKcal: number;
  isActiveKcalEstimated: boolean;
  /** Null before the first logged item. */
  eatenKcal: number | null;
}

export async function getTodaySummary(
  dependencies: Dependencies,
  today: LocalDate,
): Promise<TodaySummary> {
  const { database } = dependencies;
  const { weekStartDay } = await getProfile(dependencies);
  const [weekDays, streakDayCount, [active], [eaten]] = await Promise.all([
    listStepDays(database, getWeekRange(today, weekStartDay)),
    getCurrentStreak(dependencies, today),
    listDailyActiveKcal(dependencies, getDayRange(today)),
    listDailyEatenKcal(database, getDayRange(today)),
  ]);

  return {
    date: today,
    stepCount: weekDays.find(day => day.date === today)?.stepCount ?? 0,
    weekStepCount: sumBy(weekDays, day => day.stepCount),
    streakDayCount,
    activeKcal: active?.kcal ?? 0,
    isActiveKcalEstimated: active?.isEstimated ?? false,
    eatenKcal: eaten?.kcal ?? null,
  };
}
