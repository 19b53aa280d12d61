export const SCENARIOS = [
  'new-user',
  'first-day',
  'one-month',
  'three-months',
  'ten-years',
] as const;

export type Scenario = (typeof SCENARIOS)[number];

export const PAST_DAY_COUNT_BY_SCENARIO = {
  'one-month': 30,
  'three-months': 91,
  'ten-years': 3650,
};
