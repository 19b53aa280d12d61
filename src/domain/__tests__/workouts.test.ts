import { calculateWorkoutKcal, stepDuration } from '../workouts';

it.each([
  ['walk', 245],
  ['run', 686],
  ['cycle', 525],
  ['strength', 350],
  ['other', 280],
])('calculates a 60-minute %s at 70 kg as %i kcal', (type, expectedKcal) => {
  expect(calculateWorkoutKcal({ type, durationMin: 60 }, 70)).toBe(expectedKcal);
});

it('rounds the kcal to a whole number', () => {
  expect(calculateWorkoutKcal({ type: 'run', durationMin: 32 }, 75.4)).toBe(394);
});

it.each([
  [30, 1, 35],
  [32, 1, 35],
  [32, -1, 30],
  [5, -1, 1],
  [1, 1, 5],
  [1440, 1, 1440],
])('steps %i minutes in direction %i to %i', (durationMin, direction, expectedMin) => {
  expect(stepDuration(durationMin, direction)).toBe(expectedMin);
});
