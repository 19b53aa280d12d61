import { createFoodItem } from '../createFoodItem';
import { findFoods } from '../findFoods';

it('uses the natural portion by default', async () => {
  const [banana] = await findFoods('banana');

  expect(createFoodItem(banana)).toEqual({
    name: 'Banana',
    portionLabel: '1 medium',
    grams: 118,
    kcal: 105,
    proteinG: 1.3,
    carbsG: 27,
    fatG: 0.4,
  });
});

it('adds up the USDA ingredients of a recipe', async () => {
  const [latte] = await findFoods('latte');

  // 300 g of milk at 50 kcal per 100 g, and 60 g of espresso at 9.
  expect(createFoodItem(latte)).toMatchObject({ name: 'Latte', grams: 360, kcal: 155 });
});

it('scales a recipe from its natural portion to another unit', async () => {
  const [idli] = await findFoods('idli');

  expect(createFoodItem(idli, { quantity: 1, unit: 'piece' })).toMatchObject({
    grams: 40,
    kcal: 57,
  });
});

it('uses 100 g for a food without a household portion', async () => {
  const [gouda] = await findFoods('gouda');

  expect(createFoodItem(gouda)).toMatchObject({ portionLabel: null, grams: 100, kcal: 356 });
});

it.each([
  [150, 'g', 'chicken', 150, null],
  [8, 'oz', 'steak', 226.8, '8 oz'],
  [250, 'ml', 'milk', 257.8, '250 ml'],
  [1, 'tsp', 'honey', 7, '1 tsp'],
  [2, 'slice', 'bread', 58, '2 slices'],
  [2, 'piece', 'toast', 52, '2 slices'],
  [0.5, null, 'avocado', 75, '0.5 medium'],
  [10, null, 'almonds', 12, '10 pieces'],
  [2, null, 'wine', 294, '2 glasses'],
  [0.5, null, 'pizza', 300, '0.5 whole'],
  [3, null, 'pizza', 321, '3 slices'],
  [2, null, 'sugars', 8.4, '2 spoons'],
  [250, 'ml', 'wine', 248.5, '250 ml'],
  [1, 'handful', 'blueberries', 50, '1 handful'],
  [3, 'large', 'strawberries', 50.4, '3 large'],
  [1, 'small bowl', 'rice', 140, '1 small bowl'],
  [10, null, 'm&ms', 9, '10 pieces'],
  [2, 'serving', 'rice', 316, '2 cups'],
])('converts %s %s of %s', async (quantity, unit, query, grams, portionLabel) => {
  const [food] = await findFoods(query);

  expect(createFoodItem(food, { quantity, unit })).toMatchObject({ grams, portionLabel });
});

it.each([
  [1, 'slice', 'rice'],
  [1, 'cup', 'bagel'],
  [0.5, null, 'cheesecake'],
  [150, null, 'chicken'],
])('leaves %s %s of %s to complete', async (quantity, unit, query) => {
  const [food] = await findFoods(query);

  expect(createFoodItem(food, { quantity, unit })).toMatchObject({ grams: null, kcal: null });
});
