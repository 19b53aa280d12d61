import { convertToKg } from '../units';
import { calculateTargetFraction, createWeightTarget, isTargetReached } from '../weightTarget';

const dates = { startEntryDate: '2026-10-01', startDate: '2026-10-01' };
const lossTarget = { targetKg: 72, startKg: 80, ...dates };
const gainTarget = { targetKg: 68, startKg: 62, ...dates };

function createTargetAt75Kg(targetKg, previousTarget) {
  const latestWeight = { date: '2027-01-05', kg: 75 };
  return createWeightTarget({ targetKg, latestWeight, previousTarget, today: '2027-01-08' });
}

it('starts from the latest weight', () => {
  expect(createTargetAt75Kg(68, null)).toEqual({
    targetKg: 68,
    startKg: 75,
    startEntryDate: '2027-01-05',
    startDate: '2027-01-08',
  });
});

it('keeps its starting weight when it moves further in the same direction', () => {
  expect(createTargetAt75Kg(70, lossTarget).startKg).toBe(80);
});

it('starts again when its direction changes', () => {
  expect(createTargetAt75Kg(78, lossTarget).startKg).toBe(75);
});

it('is not reached below the weight to gain to', () => {
  expect(isTargetReached(gainTarget, 67.9)).toBe(false);
});

it('is reached at its weight', () => {
  expect(isTargetReached(gainTarget, 68)).toBe(true);
});

it('is reached at 149.9 lb, which is how 68 kg is displayed', () => {
  expect(isTargetReached(gainTarget, convertToKg(149.9, 'lb'))).toBe(true);
});

it('is not reached 0.1 lb short of its weight', () => {
  const target = { ...lossTarget, targetKg: convertToKg(160, 'lb') };

  expect(isTargetReached(target, convertToKg(160.1, 'lb'))).toBe(false);
});

it.each([
  [82, 0],
  [80, 0],
  [78, 0.25],
  [70, 1],
])('from 80 to 72 kg has, at %p kg, the fraction %p', (kg, expected) => {
  expect(calculateTargetFraction(lossTarget, kg)).toBe(expected);
});
