import { interpretFoodText } from '../interpretFoodText';

it.each([
  ['450', 450],
  ['450 kcal', 450],
  ['1,250', 1250],
  ['1 250 Calories', 1250],
])('reads "%s" as bare kcal', async (text, kcal) => {
  expect(await interpretFoodText(text)).toEqual({ kind: 'kcal', kcal });
});

it('finds nothing for empty text', async () => {
  expect(await interpretFoodText('')).toEqual({
    kind: 'search',
    query: '',
    amount: null,
    foods: [],
    isApproximate: true,
  });
});

it('searches for one food with an amount', async () => {
  expect(await interpretFoodText('150g chicken')).toMatchObject({
    kind: 'search',
    query: 'chicken',
    amount: { quantity: 150, unit: 'g' },
  });
});

it.each([
  ['chicken, roasted', 'Roast chicken'],
  ['cheese, cheddar', 'Cheddar cheese'],
  ['2 eggs, fried', 'Fried egg'],
  ['mac and cheese', 'Macaroni and cheese'],
  ['half and half', 'Half and half'],
  ['latte with oat milk', 'Oat milk latte'],
  ['fish & chips', 'Fish and chips'],
  ['peanut butter and jelly sandwich', 'Peanut butter and jelly sandwich'],
])('searches for "%s" as one food', async (text, expectedName) => {
  const { foods } = await interpretFoodText(text);

  expect(foods[0].name).toBe(expectedName);
});

it.each(['eel pie', 'sabra hummus', 'pesa', 'chicken marsala', 'baked steak chunky'])(
  'marks the results for "%s" as approximate',
  async text => {
    expect(await interpretFoodText(text)).toMatchObject({ isApproximate: true });
  },
);

it.each(['chiken br', 'gouda', 'poached salmon', 'waitrose hummus'])(
  'does not mark the results for "%s" as approximate',
  async text => {
    expect(await interpretFoodText(text)).toMatchObject({ isApproximate: false });
  },
);

it('resolves a list with amounts to meal items', async () => {
  const { items } = await interpretFoodText('2 eggs, 150 g rice');

  expect(items).toMatchObject([
    { name: 'Egg', portionLabel: '2 large', grams: 100, kcal: 143 },
    { name: 'White rice, cooked', portionLabel: null, grams: 150, kcal: 195 },
  ]);
});

it('gives a listed food without an amount its natural portion', async () => {
  const { items } = await interpretFoodText('2 eggs and toast');

  expect(items[1]).toMatchObject({ name: 'Toast', portionLabel: '1 slice', kcal: 75 });
});

it('keeps an unmatched part as an item to complete', async () => {
  const { items } = await interpretFoodText('2 eggs, 80 g laverbread');

  expect(items[1]).toMatchObject({ name: 'Laverbread', grams: 80, kcal: null });
});

it.each(['crab curry', 'sandwich', 'sauce', 'hemp milk', 'diet root beer', 'orange cake'])(
  'does not guess a similar food for "%s" in a list',
  async name => {
    const { items } = await interpretFoodText(`1 pear, ${name}`);

    expect(items[1].kcal).toBeNull();
  },
);

it.each([
  ['club sandwich and m&ms', ['Club sandwich', "M&M's"]],
  ['chicken rice broccoli', ['Chicken breast', 'White rice, cooked', 'Broccoli']],
  ['rajma chawal', ['Rajma', 'White rice, cooked']],
  ['apple, ham mushroom onion pie', ['Apple', 'Ham mushroom onion pie']],
  ['costa iced latte, salt and vinegar crisps', ['Latte', 'Potato chips']],
])('lists the foods of "%s"', async (text, expectedNames) => {
  const { items } = await interpretFoodText(text);

  expect(items.map(item => item.name)).toEqual(expectedNames);
});

it.each([
  ['eggs', '2 large'],
  ['egg', '1 large'],
  ['onions', '1 medium'],
  ['grapes', '1 cup'],
])('lists "%s" without an amount as %s', async (name, portionLabel) => {
  const { items } = await interpretFoodText(`${name} and toast`);

  expect(items[0].portionLabel).toBe(portionLabel);
});

it.each([
  ['US', '1 pint', 475.2],
  ['GB', '1 UK pint', 570.7],
])('uses the pint of %s', async (countryCode, portionLabel, grams) => {
  const { items } = await interpretFoodText('a pint of beer, peanuts', countryCode);

  expect(items[0]).toMatchObject({ portionLabel, grams });
});

it.each([
  ['chips', 'US', 'Potato chips'],
  ['chips', 'GB', 'Thick-cut chips'],
  ['biscuit', 'US', 'Buttermilk biscuit'],
  ['tea', 'IN', 'Masala chai'],
  ['tea without sugar', 'IN', 'Tea'],
])('reads "%s" in %s as %s', async (text, countryCode, expectedName) => {
  const { foods } = await interpretFoodText(text, countryCode);

  expect(foods[0].name).toBe(expectedName);
});

it('does not give an amount without a food to the next food', async () => {
  const { items } = await interpretFoodText('a pint, peanuts');

  expect(items[1]).toMatchObject({ name: 'Peanuts', portionLabel: '1 handful' });
});

it('uses stated kcal instead of the table', async () => {
  const { items } = await interpretFoodText('pizza 600 kcal');

  expect(items).toMatchObject([{ name: 'Pizza', grams: null, kcal: 600 }]);
});
