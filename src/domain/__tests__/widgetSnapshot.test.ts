import { toLocalDate } from '../dates';
import { resetExpiredCounts } from '../widgetSnapshot';

const SNAPSHOT = {
  date: '2027-01-08',
  choice: 'steps',
  stepCount: 8380,
  stepGoal: 8000,
  eatenKcal: 1420,
  kcalTarget: 2000,
  weekStepCount: 44_000,
  weeklyStepGoal: 56_000,
  weekEndDate: '2027-01-10',
  streakDayCount: 12,
  streakEndDate: '2027-01-09',
};

it('shows every count on the date of the snapshot', () => {
  expect(resetExpiredCounts(SNAPSHOT, '2027-01-08')).toEqual(SNAPSHOT);
});

it("shows 0 at 00:01 for yesterday's 8,380 steps, and keeps the week and the streak", () => {
  const today = toLocalDate(new Date('2027-01-09T00:01'));

  expect(resetExpiredCounts(SNAPSHOT, today)).toEqual({ ...SNAPSHOT, stepCount: 0, eatenKcal: 0 });
});

it('shows no streak after its end date', () => {
  expect(resetExpiredCounts(SNAPSHOT, '2027-01-10').streakDayCount).toBe(0);
});

it('shows 0 for the week in the following week', () => {
  expect(resetExpiredCounts(SNAPSHOT, '2027-01-11').weekStepCount).toBe(0);
});
