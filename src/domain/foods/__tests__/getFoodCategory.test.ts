import { getFoodCategory } from '../getFoodCategory';

it.each([
  ['Banana', 'fruit'],
  ['Scrambled eggs', 'egg'],
  ['Strawberry', 'fruit'],
  ['Orange juice', 'drink'],
  ['Carrot cake', 'sweet'],
  ['Mint ice cream', 'sweet'],
  ['Grilled salmon with rice', 'fish'],
  ['Gouda cheese', 'cheese'],
  ['Quick add', null],
])('categorises "%s" as %s', (name, category) => {
  expect(getFoodCategory(name)).toBe(category);
});
