import type { CommonFoodRow } from './commonFoodRow';

export const CHEESES: CommonFoodRow[] = [
  [
    '01009',
    'Cheddar cheese',
    { slice: 28, cup: 113, handful: 30 },
    ['cheese', 'cheddar', 'grated cheese', 'shredded cheese', 'mature cheddar'],
  ],
  ['01026', 'Mozzarella', { serving: 28, slice: 28, ball: 125 }, ['mozzarella cheese', 'burrata']],
  ['01028', 'String cheese', { stick: 28 }, ['cheese stick']],
  ['01032', 'Parmesan', { tbsp: 5 }, ['parmesan cheese']],
  ['01019', 'Feta', { serving: 28 }, ['feta cheese']],
  ['01040', 'Swiss cheese', { slice: 28 }, ['emmental']],
  ['01042', 'American cheese', { slice: 21 }, ['processed cheese', 'cheese slice']],
  ['01006', 'Brie', { serving: 28 }, ['brie cheese']],
  ['01004', 'Blue cheese', { serving: 28 }, ['stilton']],
  ['01159', 'Goat cheese', { serving: 28 }],
  [
    '01017',
    'Cream cheese',
    { serving: 29, tbsp: 14.5 },
    ['soft cheese', 'philadelphia', 'cheese spread'],
  ],
  ['01012', 'Cottage cheese', { serving: 113, cup: 225 }],
  [{ freshCheese: 100 }, 'Paneer', { serving: 100, piece: 15 }],
  [{ freshCheese: 80 }, 'Halloumi', { serving: 80, slice: 25 }],
  ['01035', 'Provolone', { slice: 28 }],
  ['01025', 'Monterey Jack', { slice: 28 }, ['pepper jack', 'colby jack']],
  ['01036', 'Ricotta', { serving: 62 }],
  ['01015', 'Low-fat cottage cheese', { serving: 113 }],
  [{ mozzarella: 20 }, 'Mini cheese', { piece: 20 }, ['babybel', 'cheese cube']],
];
