import { calculateWeightChange, selectFormulaWeight, stepWeightValue } from '../weight';

const entries = [
  { id: 'first', date: '2027-01-05', kg: 80 },
  { id: 'second', date: '2027-01-07', kg: 79 },
];

it('selects the latest weight on or before the date', () => {
  expect(selectFormulaWeight(entries, '2027-01-07')).toEqual({ kg: 79, isEstimated: false });
});

it('selects the earliest weight for a date before every entry', () => {
  expect(selectFormulaWeight(entries, '2027-01-01')).toEqual({ kg: 80, isEstimated: false });
});

it('estimates 70 kg without entries', () => {
  expect(selectFormulaWeight([], '2027-01-01')).toEqual({ kg: 70, isEstimated: true });
});

it('calculates a change from the weights as they are displayed', () => {
  expect(calculateWeightChange(75.44, 75.46, 'kg')).toBe(0.1);
});

it.each([
  [75.3, 0.1, 75.4],
  [75.3, -0.1, 75.2],
  [75.3, 0.5, 75.5],
  [75.3, -0.5, 75],
  [75, -0.5, 74.5],
  [400, 0.1, 400],
  [20, -0.1, 20],
  [null, 0.1, 70.1],
])('steps %p kg by %p to %p', (value, step, expected) => {
  expect(stepWeightValue(value, step, 'kg')).toBe(expected);
});
