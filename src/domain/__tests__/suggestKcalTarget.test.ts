import { suggestKcalTarget } from '../suggestKcalTarget';

// Resting energy: 800 + 1,125 - 150 + 5 = 1,780 kcal.
const adult = {
  sex: 'male',
  ageYears: 30,
  heightCm: 180,
  weightKg: 80,
  targetKg: null,
  averageActiveKcal: 300,
};

it('adds recent activity to the sedentary need', () => {
  expect(suggestKcalTarget(adult)).toEqual({ kcal: 2440, plan: 'maintain' });
});

it('subtracts 500 kcal for a lower target weight', () => {
  expect(suggestKcalTarget({ ...adult, targetKg: 75 })).toEqual({ kcal: 1940, plan: 'lose' });
});

it('adds 300 kcal for a higher target weight', () => {
  expect(suggestKcalTarget({ ...adult, targetKg: 85 })).toEqual({ kcal: 2740, plan: 'gain' });
});

it.each([
  ['female', 1200],
  [null, 1200],
  ['male', 1500],
])('never suggests less for sex %s than %d kcal', (sex, expected) => {
  const input = {
    sex,
    ageYears: 70,
    heightCm: 150,
    weightKg: 52,
    targetKg: 48,
    averageActiveKcal: 0,
  };

  expect(suggestKcalTarget(input).kcal).toBe(expected);
});

it.each([17, 18])('holds no deficit for someone who turns %d this year', ageYears => {
  expect(suggestKcalTarget({ ...adult, ageYears, targetKg: 75 }).plan).toBe('maintain');
});

it('holds no deficit when the target BMI is below 18.5', () => {
  expect(suggestKcalTarget({ ...adult, targetKg: 59 }).plan).toBe('maintain');
});

it('holds no deficit when the current BMI is below 18.5', () => {
  expect(suggestKcalTarget({ ...adult, weightKg: 59, targetKg: 57 }).plan).toBe('maintain');
});
