import { calculateSavingPercent } from '../planPrices';

it.each([
  [29.99, 4.99, 50],
  [6000, 500, 0],
  [66, 5, -10],
])('compares %d a year with %d a month as a saving of %d percent', (yearly, monthly, expected) => {
  expect(calculateSavingPercent(yearly, monthly)).toBe(expected);
});
