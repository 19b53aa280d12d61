import { WORKOUT_TYPES } from '../../../contract/analysis';
import { calculateWalkingKcal } from '../../domain/activeKcal';
import { estimateStrideCm } from '../../domain/profile';
import { selectFormulaWeight } from '../../domain/weight';
import { calculateWorkoutKcal } from '../../domain/workouts';
import { about } from '../en/about';

const { distance, walking, workouts } = about.calculations.topics;

it.each([
  ['male', 'for men'],
  ['female', 'for women'],
  [null, 'if not given'],
])('states the stride ratio that the sex %s gets', (sex, words) => {
  expect(distance.explanation).toContain(`${estimateStrideCm({ heightCm: 1, sex })} ${words}`);
});

it('states the walking factor that the formula uses', () => {
  const factor = calculateWalkingKcal({ stepCount: 1, strideCm: 100, weightKg: 1 });

  expect(walking.formula).toContain(`× ${factor}`);
});

it('states the weight that is used without a weigh-in', () => {
  expect(walking.explanation).toContain(`${selectFormulaWeight([], '2027-01-08').kg} kg`);
});

it.each(WORKOUT_TYPES)('states the MET that the type %s gets', type => {
  const met = calculateWorkoutKcal({ type, durationMin: 60 }, 100) / 100;

  expect(workouts.explanation).toContain(`${type} ${met}`);
});
