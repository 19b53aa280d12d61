import { getWeekRange, type LocalDate, shiftDate, type WeekStartDay } from './dates';
import type { StepDay } from './steps';

/** In display order. */
export const BADGE_CODES = [
  'firstGoal',
  'streak7',
  'firstWin',
  'streak30',
  'week100k',
  'targetWeight',
] as const;

export type BadgeCode = (typeof BADGE_CODES)[number];

export const STREAK_BADGE_DAY_COUNTS = { firstGoal: 1, streak7: 7, streak30: 30 };
export const WEEK_BADGE_STEP_COUNT = 100_000;

export interface EarnedBadge {
  code: BadgeCode;
  /** The date on which the condition was met, which can be earlier than the award. */
  earnedDate: LocalDate;
}

/** `days` must be in ascending date order. */
export function findStepBadges(days: StepDay[], weekStartDay: WeekStartDay): EarnedBadge[] {
  const candidates = [
    { code: 'firstGoal', earnedDate: findStreakEndDate(days, STREAK_BADGE_DAY_COUNTS.firstGoal) },
    { code: 'streak7', earnedDate: findStreakEndDate(days, STREAK_BADGE_DAY_COUNTS.streak7) },
    { code: 'streak30', earnedDate: findStreakEndDate(days, STREAK_BADGE_DAY_COUNTS.streak30) },
    { code: 'week100k', earnedDate: findWeekBadgeDate(days, weekStartDay) },
  ] as const;
  return candidates.flatMap(({ code, earnedDate }) => (earnedDate ? { code, earnedDate } : []));
}

function findStreakEndDate(days: StepDay[], dayCount: number): LocalDate | null {
  const goalDates = days.filter(day => day.stepCount >= day.stepGoal).map(day => day.date);
  const offset = dayCount - 1;
  // Dates are unique and sorted, so a run is unbroken when its first date is `offset` days back.
  return (
    goalDates.find((date, index) => goalDates[index - offset] === shiftDate(date, -offset)) ?? null
  );
}

function findWeekBadgeDate(days: StepDay[], weekStartDay: WeekStartDay): LocalDate | null {
  let weekEndDate = '';
  let weekStepCount = 0;
  for (const { date, stepCount } of days) {
    if (date > weekEndDate) {
      weekEndDate = getWeekRange(date, weekStartDay).endDate;
      weekStepCount = 0;
    }
    weekStepCount += stepCount;
    if (weekStepCount >= WEEK_BADGE_STEP_COUNT) {
      return date;
    }
  }
  return null;
}
