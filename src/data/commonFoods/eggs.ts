import type { CommonFoodRow } from './commonFoodRow';

export const EGGS: CommonFoodRow[] = [
  ['01123', 'Egg', { large: 50, medium: 44, small: 38 }, ['whole egg']],
  ['01129', 'Boiled egg', { large: 50 }, ['hard boiled egg', 'hardboiled egg', 'soft boiled egg']],
  ['01128', 'Fried egg', { large: 46 }],
  ['01132', 'Scrambled egg', { large: 61 }],
  ['01131', 'Poached egg', { large: 50 }],
  ['01130', 'Omelette', { omelette: 122 }, ['omelet']],
  ['01124', 'Egg white', { large: 33 }],
  ['01125', 'Egg yolk', { large: 17 }],
  [{ egg: 50, butter: 3 }, 'Egg omelette', { egg: 55 }],
  [{ egg: 45, sausage: 45, bread: 15, oil: 4 }, 'Scotch egg', { egg: 115 }],
  [{ egg: 40, cream: 20, cheddar: 20, flour: 22, butter: 11 }, 'Quiche', { slice: 130 }],
];
