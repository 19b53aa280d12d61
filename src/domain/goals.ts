import type { NumberLimits } from './numbers';

export const GOAL_LIMITS = {
  stepGoal: { min: 500, max: 100_000, decimalCount: 0 },
  weeklyStepGoal: { min: 3500, max: 700_000, decimalCount: 0 },
  kcalTarget: { min: 1000, max: 10_000, decimalCount: 0 },
} satisfies Record<string, NumberLimits>;

/** The profile fields that the goal editors change. */
export type GoalName = keyof typeof GOAL_LIMITS;
