import { formatFoodName } from '../formatFoodName';

it.each([
  ['drops a group heading', 'Fish, haddock, cooked, dry heat', 'Haddock, cooked'],
  ['puts a variety before its noun', 'Cheese, ricotta, whole milk', 'Ricotta cheese, whole milk'],
  [
    'keeps a state after its noun',
    'Mushrooms, canned, drained solids',
    'Mushrooms, canned, drained',
  ],
  ['joins a brand to its product', "McDONALD'S, Egg McMUFFIN", "McDonald's Egg McMuffin"],
  ['keeps an initialism', 'KFC, biscuit', 'KFC biscuit'],
  [
    'names a brand once',
    "Cereals ready-to-eat, KELLOGG, KELLOGG'S FROOT LOOPS",
    "Kellogg's Froot Loops cereal",
  ],
  [
    'joins a cut to its animal',
    'Beef, chuck, arm pot roast, separable lean and fat, trimmed to 1/8" fat, all grades, cooked, braised',
    'Beef chuck arm pot roast, braised, 1/8" trim',
  ],
  [
    'keeps what differs from the default',
    'Lamb, New Zealand, imported, loin, separable lean only, raw',
    'Lamb loin, lean only, raw, New Zealand',
  ],
])('%s', (_, description, expectedName) => {
  expect(formatFoodName(description)).toBe(expectedName);
});
