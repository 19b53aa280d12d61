import { listBadges } from '../../db/badges';
import { listStepDays } from '../../db/stepDays';
import { findLatestWeightEntry } from '../../db/weightEntries';
import type { EarnedBadge } from '../../domain/badges';
import { getWeekRange, listDates, type LocalDate } from '../../domain/dates';
import type { StepDay } from '../../domain/steps';
import { calculateTargetFraction } from '../../domain/weightTarget';
import type { Dependencies } from '../../platform/dependencies';
import { sumBy } from '../../utils/math';
import { getProfile } from '../profile';
import { getCurrentStreak } from '../steps/getCurrentStreak';
import { getWeightTarget } from '../weight/weightTarget';

export interface GoalProgress {
  /** All seven days of the current week. */
  weekDays: StepDay[];
  todayStepCount: number;
  weekStepCount: number;
  streakDayCount: number;
  /** Null without a target or an entry. */
  weight: { remainingKg: number; fraction: number } | null;
  badges: EarnedBadge[];
}

export async function getGoalProgress(
  dependencies: Dependencies,
  today: LocalDate,
): Promise<GoalProgress> {
  const { database } = dependencies;
  const { stepGoal, weekStartDay } = await getProfile(dependencies);
  const week = getWeekRange(today, weekStartDay);
  const [storedDays, streakDayCount, latestEntry, target, badges] = await Promise.all([
    listStepDays(database, week),
    getCurrentStreak(dependencies, today),
    findLatestWeightEntry(database),
    getWeightTarget(dependencies),
    listBadges(database),
  ]);

  return {
    weekDays: listDates(week).map(
      date => storedDays.find(day => day.date === date) ?? { date, stepCount: 0, stepGoal },
    ),
    todayStepCount: storedDays.find(day => day.date === today)?.stepCount ?? 0,
    weekStepCount: sumBy(storedDays, day => day.stepCount),
    streakDayCount,
    weight: target &&
      latestEntry && {
        remainingKg: Math.abs(latestEntry.kg - target.targetKg),
        fraction: calculateTargetFraction(target, latestEntry.kg),
      },
    badges,
  };
}
