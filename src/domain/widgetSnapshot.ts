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
