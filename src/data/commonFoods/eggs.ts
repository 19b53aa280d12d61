import { combineRecipes, type Variant } from './combineRecipes';
import type { CommonFoodRow } from './commonFoodRow';

const FILLINGS: Variant[] = [
  [{ cheddar: 28 }, 'Cheese'],
  [{ ham: 35, cheddar: 25 }, 'Ham and cheese', ['western', 'denver']],
  [{ ham: 40 }, 'Ham'],
  [{ mushrooms: 25, tomato: 20, spinach: 15 }, 'Vegetable', ['mushroom', 'spinach']],
];

export const EGGS: CommonFoodRow[] = [
  ['01123', 'Egg', { large: 50, medium: 44, small: 38 }, ['whole egg']],
  ['01129', 'Boiled egg', { large: 50 }, ['hard boiled egg', 'hardboiled egg', 'soft boiled egg']],
  ['01128', 'Fried egg', { large: 46 }, ['egg over easy', 'sunny side up egg']],
  ['01132', 'Scrambled egg', { large: 61 }],
  ['01131', 'Poached egg', { large: 50 }],
  ['01130', 'Omelette', { omelette: 122 }, ['omelet', 'masala omelette']],
  ['01124', 'Egg white', { large: 33 }],
  ['01125', 'Egg yolk', { large: 17 }],
  [{ egg: 45, sausage: 45, bread: 15, oil: 4 }, 'Scotch egg', { egg: 115 }],
  [
    { egg: 40, cream: 20, cheddar: 20, flour: 22, butter: 11 },
    'Quiche',
    { slice: 130 },
    ['quiche lorraine'],
  ],
  [{ egg: 50, butter: 3 }, 'Egg omelette', { egg: 55 }],
  [{ egg: 115, bread: 57, backBacon: 40, butter: 30 }, 'Eggs Benedict', { plate: 250 }],
  [{ egg: 25, mayonnaise: 5 }, 'Deviled egg', { piece: 30 }],
  [{ egg: 100, onion: 30, tomato: 30, oil: 9 }, 'Egg bhurji', { plate: 160 }],
  ...combineRecipes(FILLINGS, [[{ egg: 110, butter: 7 }, 'omelette', { omelette: 115 }]]),
];
