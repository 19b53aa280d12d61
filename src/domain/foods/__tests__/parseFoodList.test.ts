import { parseFoodList } from '../parseFoodList';

it.each([
  ['2 eggs', 'eggs', 2, null],
  ['2x eggs', 'eggs', 2, null],
  ['eggs x2', 'eggs', 2, null],
  ['150g chicken', 'chicken', 150, 'g'],
  ['150 Grams of rice', 'rice', 150, 'g'],
  ['1,250 g potatoes', 'potatoes', 1250, 'g'],
  ['rice 150g', 'rice', 150, 'g'],
  ['rice (150 g)', 'rice', 150, 'g'],
  ['rice, 150 g', 'rice', 150, 'g'],
  ['2 x 150 g salmon', 'salmon', 300, 'g'],
  ['1,5 cups milk', 'milk', 1.5, 'cup'],
  ['1½ cups milk', 'milk', 1.5, 'cup'],
  ['one and a half cups of milk', 'milk', 1.5, 'cup'],
  ['1/2 avocado', 'avocado', 0.5, null],
  ['½ avocado', 'avocado', 0.5, null],
  ['half a banana', 'banana', 0.5, null],
  ['half a cup of rice', 'rice', 0.5, 'cup'],
  ['two slices of bread', 'bread', 2, 'slice'],
  ['8 oz steak', 'steak', 8, 'oz'],
  ['12 fl. oz cola', 'cola', 12, 'fl oz'],
  ['1 tbsp. olive oil', 'olive oil', 1, 'tbsp'],
  ['1 cup 2% milk', '2% milk', 1, 'cup'],
  ['glass of wine', 'wine', 1, 'glass'],
  ['big bowl of pasta', 'pasta', 1, 'large bowl'],
  ['330ml can of coke', 'coke', 330, 'ml'],
  ['2-3 cookies', 'cookies', 2.5, null],
  ['3 bacon rashers', 'bacon', 3, 'rasher'],
  ['double vodka', 'vodka', 2, 'shot'],
  ['a pint and a half of bitter', 'bitter', 1.5, 'pint'],
  ['half of lager', 'lager', 0.5, 'pint'],
  ['about 200g rice', 'rice', 200, 'g'],
  ['1 pot noodle', 'pot noodle', 1, null],
  ['omelette with 3 eggs', 'egg omelette', 3, null],
  ['2 hot dogs w/ buns', 'hot dogs', 2, null],
  ['a burrito with chicken', 'chicken burrito', 1, null],
  ['1 turkey sandwich on wheat', 'turkey sandwich', 1, null],
  ['tsp honey', 'honey', 1, 'tsp'],
  ['large banana', 'banana', 1, 'large'],
])('reads the amount in "%s"', (text, name, quantity, unit) => {
  expect(parseFoodList(text)).toEqual([{ name, amount: { quantity, unit }, kcal: null }]);
});

it.each([
  'mac and cheese',
  'Mac & cheese',
  'half and half',
  '2% milk',
  '7up',
  'chicken 65',
  'chicken and ham pie',
  '6 inch sub',
  'cream of wheat',
  '1/0 avocado',
  '0 eggs',
])('keeps "%s" as one name', text => {
  expect(parseFoodList(text)).toEqual([{ name: text, amount: null, kcal: null }]);
});

it.each([
  'eggs, toast',
  'eggs and toast',
  'eggs, and toast,',
  'eggs on toast',
  'eggs + toast',
  'eggs; toast',
  'eggs\ntoast',
  '2 eggs,3 toast',
  '2 eggs 3 toast',
  'eggs 100g toast 50g',
  'eggs 2 slices toast',
  'eggs w/ toast',
  'eggs n toast',
  'I had eggs and toast for breakfast',
  'lunch: eggs with a side of toast',
  '100 g eggs 2 slices toast',
])('splits %j into two foods', text => {
  expect(parseFoodList(text).map(part => part.name)).toEqual(['eggs', 'toast']);
});

it('splits two foods that start the name of a third', () => {
  expect(parseFoodList('ham and cheese').map(part => part.name)).toEqual(['ham', 'cheese']);
});

it.each([
  ['coffee with milk', { quantity: 30, unit: 'ml' }],
  ['tea with 2 sugars and oat milk', { quantity: 30, unit: 'ml' }],
  ['coffee with 200 ml milk', { quantity: 200, unit: 'ml' }],
  ['coffee, cereal with milk', null],
])('reads the amount of milk in "%s"', (text, amount) => {
  expect(parseFoodList(text).at(-1).amount).toEqual(amount);
});

it.each([
  ['steak and chips', 'fries'],
  ['sandwich and chips', 'chips'],
  ['ham on rye', 'rye bread'],
  ['coffee no sugar', 'black coffee'],
  ['mocha no cream', 'no cream'],
  ['salt and pepper', 'black pepper'],
])('reads the last food of "%s" as %s', (text, name) => {
  expect(parseFoodList(text).at(-1).name).toBe(name);
});

it.each(['pizza 600 kcal', '600 calories of pizza', 'pizza (600cal)', 'pizza, 600 kcal'])(
  'reads the stated energy in "%s"',
  text => {
    expect(parseFoodList(text)).toEqual([{ name: 'pizza', amount: null, kcal: 600 }]);
  },
);
