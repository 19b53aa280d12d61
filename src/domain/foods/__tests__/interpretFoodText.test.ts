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

it.each(['pork pie', 'waitrose hummus', 'peda'])(
  'marks the results for "%s" as approximate',
  async text => {
    expect(await interpretFoodText(text)).toMatchObject({ isApproximate: true });
  },
);

it.each(['chiken br', 'gouda', 'poached salmon'])(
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
  const { items } = await interpretFoodText('2 eggs, 80 g haggis');

  expect(items[1]).toMatchObject({ name: 'Haggis', grams: 80, kcal: null });
});

it.each(['goat curry', 'sandwich', 'pork pie', 'hemp milk', 'peda'])(
  'does not guess a similar food for "%s" in a list',
  async name => {
    const { items } = await interpretFoodText(`1 apple, ${name}`);

    expect(items[1].kcal).toBeNull();
  },
);

it('uses stated kcal instead of the table', async () => {
  const { items } = await interpretFoodText('pizza 600 kcal');

  expect(items).toMatchObject([{ name: 'Pizza', grams: null, kcal: 600 }]);
});
