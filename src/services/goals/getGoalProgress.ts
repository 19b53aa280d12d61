import { listBadges } from '../../db/badges';
import { listStepDays } from '../../db/stepDays';
import { findLatestWeightEntry } from '../../db/weightEntries';
import type { EarnedBadge } from '../../domain/badges';
import { getWeekRange, listDates, type LocalDate } from '../../domain/dates';
import type { StepDay } from '../../domain/steps';
import type { Dependencies } from '../../platform/dependencies';
import { sumBy } from '../../utils/math';
import { getProfile } from '../profile';
import { getCurrentStreak } from '../steps/getCurrentStreak';

export interface GoalProgress {
  /** All seven days of the current week. */
  weekDays: StepDay[];
  weekStepCount: number;
  streakDayCount: number;
  /** Null without a target or an entry. */
  kgToTarget: number | null;
  badges: EarnedBadge[];
}

export async function getGoalProgress(
  dependencies: Dependencies,
  today: LocalDate,
): Promise<GoalProgress> {
  const { database } = dependencies;
  const { stepGoal, weekStartDay, weightTarget } = await getProfile(dependencies);
  const week = getWeekRange(today, weekStartDay);
  const [storedDays, streakDayCount, latestEntry, badges] = await Promise.all([
    listStepDays(database, week),
    getCurrentStreak(dependencies, today),
    findLatestWeightEntry(database),
    listBadges(database),
  ]);

  return {
    weekDays: listDates(week).map(
      date => storedDays.find(day => day.date === date) ?? { date, stepCount: 0, stepGoal },
    ),
    weekStepCount: sumBy(storedDays, day => day.stepCount),
    streakDayCount,
    kgToTarget: weightTarget && latestEntry && Math.abs(latestEntry.kg - weightTarget.targetKg),
    badges,
  };
}
