import { formatItemNames } from '../formatMeals';

it.each([
  [['White rice, cooked'], 'White rice, cooked'],
  [['Grilled salmon', 'White rice, cooked', 'Broccoli'], 'Grilled salmon, white rice, broccoli'],
  [['Cola', 'Big Mac', 'French fries'], 'Cola, Big Mac, French fries'],
  [['Spirits (gin, rum, vodka, whiskey)', 'Cola'], 'Spirits, cola'],
])('formats %j as "%s"', (names, expectedText) => {
  expect(formatItemNames(names.map(name => ({ name })))).toBe(expectedText);
});
