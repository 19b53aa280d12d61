import type { CommonFoodRow } from './commonFoodRow';

export const CHEESES: CommonFoodRow[] = [
  [
    '01009',
    'Cheddar cheese',
    { slice: 28, cup: 113 },
    ['cheese', 'cheddar', 'grated cheese', 'shredded cheese'],
  ],
  ['01026', 'Mozzarella', { serving: 28 }, ['mozzarella cheese']],
  ['01028', 'String cheese', { stick: 28 }, ['cheese stick']],
  ['01032', 'Parmesan', { tbsp: 5 }, ['parmesan cheese']],
  ['01019', 'Feta', { serving: 28 }, ['feta cheese']],
  ['01040', 'Swiss cheese', { slice: 28 }, ['emmental']],
  ['01042', 'American cheese', { slice: 21 }, ['processed cheese']],
  ['01006', 'Brie', { serving: 28 }, ['brie cheese']],
  ['01004', 'Blue cheese', { serving: 28 }, ['stilton']],
  ['01159', 'Goat cheese', { serving: 28 }],
  ['01017', 'Cream cheese', { tbsp: 14.5 }, ['soft cheese']],
  ['01012', 'Cottage cheese', { serving: 113, cup: 225 }],
  [{ freshCheese: 100 }, 'Paneer', { serving: 100, piece: 15 }],
  [{ freshCheese: 80 }, 'Halloumi', { serving: 80, slice: 25 }],
];
