import { formatSignedChange, formatWeightChange } from '../formatWeightChange';

const latest = { date: '2027-01-08', kg: 75.4 };

it.each([
  ['2026-12-09', 76.9, '↓\u00a01.5\u00a0kg in 30\u00a0days'],
  ['2027-01-07', 75.1, '↑\u00a00.3\u00a0kg in 1\u00a0day'],
  ['2024-03-01', 75.4, 'No change since Mar 2024'],
])('describes the change from %s at %p kg as "%s"', (date, kg, expected) => {
  expect(formatWeightChange([{ date, kg }, latest], 'kg')).toBe(expected);
});

it('has no change for a single weight', () => {
  expect(formatWeightChange([latest], 'kg')).toBeNull();
});

it.each([
  [-0.4, '−0.4'],
  [0, '0.0'],
  [2, '+2.0'],
])('formats the change %p as "%s"', (change, expected) => {
  expect(formatSignedChange(change)).toBe(expected);
});
