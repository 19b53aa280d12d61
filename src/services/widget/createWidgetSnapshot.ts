import { getWeekRange, type LocalDate, shiftDate } from '../../domain/dates';
import type { WidgetSnapshot } from '../../domain/widgetSnapshot';
import type { Dependencies } from '../../platform/dependencies';
import { getTodaySummary } from '../getTodaySummary';
import { getProfile } from '../profile';
import { getWidgetChoice } from './widgetChoice';

export async function createWidgetSnapshot(
  dependencies: Dependencies,
  today: LocalDate,
): Promise<WidgetSnapshot> {
  const [profile, summary, choice] = await Promise.all([
    getProfile(dependencies),
    getTodaySummary(dependencies, today),
    getWidgetChoice(dependencies),
  ]);

  return {
    date: today,
    choice,
    stepCount: summary.stepCount,
    stepGoal: profile.stepGoal,
    eatenKcal: summary.eatenKcal ?? 0,
    kcalTarget: profile.kcalTarget,
    weekStepCount: summary.weekStepCount,
    weeklyStepGoal: profile.weeklyStepGoal,
    weekEndDate: getWeekRange(today, profile.weekStartDay).endDate,
    streakDayCount: summary.streakDayCount,
    // An unfinished day does not break a streak, so it lasts through the day after its last goal.
    streakEndDate: summary.stepCount >= profile.stepGoal ? shiftDate(today, 1) : today,
  };
}
