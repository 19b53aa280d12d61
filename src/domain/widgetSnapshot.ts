import type { LocalDate } from './dates';

/** The metric that the widgets' ring shows. */
export type WidgetChoice = 'steps' | 'calories';

/** The JSON document that the Kotlin and Swift widgets read. All numbers are integers. */
export interface WidgetSnapshot {
  /** After this date, widgets show 0 for `stepCount` and `eatenKcal`. */
  date: LocalDate;
  choice: WidgetChoice;
  stepCount: number;
  stepGoal: number;
  eatenKcal: number;
  kcalTarget: number;
  weekStepCount: number;
  weeklyStepGoal: number;
  /** After this date, widgets show 0 for `weekStepCount`. */
  weekEndDate: LocalDate;
  streakDayCount: number;
  /** After this date, widgets show no streak. */
  streakEndDate: LocalDate;
}

/** Returns what a widget shows on `today`. The Kotlin and Swift widgets apply the same rule. */
export function resetExpiredCounts(snapshot: WidgetSnapshot, today: LocalDate): WidgetSnapshot {
  return {
    ...snapshot,
    ...(today > snapshot.date && { stepCount: 0, eatenKcal: 0 }),
    ...(today > snapshot.weekEndDate && { weekStepCount: 0 }),
    ...(today > snapshot.streakEndDate && { streakDayCount: 0 }),
  };
}
