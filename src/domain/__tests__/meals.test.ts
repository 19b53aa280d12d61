import { createTestItem } from '../../test-utils/meals';
import { calculateMacroTotals, createEmptyMeal, isValidItem } from '../meals';

it('weights each macro by its energy', () => {
  const totals = calculateMacroTotals([createTestItem({ proteinG: 9, carbsG: 18, fatG: 4 })]);

  expect(totals.map(total => total.energyFraction)).toEqual([0.25, 0.5, 0.25]);
});

it('has no energy fractions for items without macros', () => {
  const totals = calculateMacroTotals([createTestItem()]);

  expect(totals.map(total => total.energyFraction)).toEqual([0, 0, 0]);
});

it('keeps the time of day of a meal backdated across a daylight saving change', () => {
  const meal = createEmptyMeal('id', '2027-03-27', new Date('2027-03-29T00:30').getTime());

  expect(new Date(meal.eatenAtMs)).toEqual(new Date('2027-03-27T00:30'));
});

it.each([{ kcal: null }, { kcal: 5001 }, { grams: 5001 }])(
  'finds an item with %j invalid',
  values => {
    expect(isValidItem(createTestItem(values))).toBe(false);
  },
);
