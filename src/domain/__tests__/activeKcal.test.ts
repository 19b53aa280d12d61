import { calculateWalkingKcal, countStepsOutsideWorkouts } from '../activeKcal';

const START_MS = new Date('2027-01-08T10:00').getTime();

it('calculates 6,000 steps at 70 kg and a 75 cm stride as 157.5 kcal', () => {
  expect(calculateWalkingKcal({ stepCount: 6000, strideCm: 75, weightKg: 70 })).toBe(157.5);
});

it('assigns at most 180 steps a minute to a run that covers part of an interval', () => {
  const intervals = [{ startMs: START_MS, stepCount: 1500 }];
  const workouts = [{ type: 'run', startedAtMs: START_MS, durationMin: 5 }];

  expect(countStepsOutsideWorkouts(intervals, workouts)).toBe(600);
});
