import {
  type BadgeCode,
  STREAK_BADGE_DAY_COUNTS,
  WEEK_BADGE_STEP_COUNT,
} from '../../domain/badges';
import type { Profile } from '../../domain/profile';
import { i18n } from '../../i18n';
import { formatNumber, formatWeight } from '../../i18n/formatNumbers';
import type { GoalProgress } from '../../services/goals/getGoalProgress';

export interface LockedBadgeProgress {
  label: string;
  /** Null when there is nothing to measure. */
  fraction: number | null;
}

export function describeLockedBadge(
  code: BadgeCode,
  { todayStepCount, weekStepCount, streakDayCount, weight }: GoalProgress,
  { stepGoal, weightUnit }: Profile,
): LockedBadgeProgress {
  switch (code) {
    case 'firstGoal': {
      const amount = formatNumber(Math.max(0, stepGoal - todayStepCount));
      return {
        label: i18n.t('goals.progress.remaining', { amount }),
        fraction: todayStepCount / stepGoal,
      };
    }
    case 'streak7':
    case 'streak30': {
      const requiredDayCount = STREAK_BADGE_DAY_COUNTS[code];
      return {
        label: i18n.t('goals.progress.streak', { dayCount: streakDayCount, requiredDayCount }),
        fraction: streakDayCount / requiredDayCount,
      };
    }
    case 'firstWin':
      return { label: i18n.t('goals.progress.firstWin'), fraction: null };
    case 'week100k':
      return {
        label: i18n.t('goals.progress.week', { stepCount: formatNumber(weekStepCount) }),
        fraction: weekStepCount / WEEK_BADGE_STEP_COUNT,
      };
    case 'targetWeight': {
      if (weight === null) {
        return { label: i18n.t('goals.progress.noTarget'), fraction: null };
      }
      const amount = formatWeight(weight.remainingKg, weightUnit);
      return { label: i18n.t('goals.progress.remaining', { amount }), fraction: weight.fraction };
    }
  }
}
