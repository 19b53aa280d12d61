import type { CommonFoodRow } from './commonFoodRow';

export const FISH: CommonFoodRow[] = [
  ['15237', 'Salmon', { fillet: 150 }, ['salmon fillet']],
  ['15077', 'Smoked salmon', { serving: 56, slice: 20 }, ['lox']],
  [
    '15121',
    'Tuna, canned in water',
    { can: 142 },
    ['tuna', 'canned tuna', 'tinned tuna', 'tuna fish'],
  ],
  ['15221', 'Tuna steak', { steak: 150 }],
  ['15016', 'Cod', { fillet: 180 }, ['fish', 'white fish', 'cod fillet']],
  ['15262', 'Tilapia', { fillet: 87 }],
  ['15034', 'Haddock', { fillet: 150 }],
  ['15241', 'Trout', { fillet: 71 }],
  ['15047', 'Mackerel', { fillet: 88 }],
  ['15088', 'Sardines', { serving: 92, piece: 12, can: 92 }],
  ['15027', 'Fish sticks', { piece: 28 }, ['fish fingers']],
  ['15271', 'Shrimp', { serving: 85, piece: 6 }, ['prawns']],
  ['15140', 'Crab', { serving: 85 }],
  ['15148', 'Lobster', { serving: 85 }],
  ['15165', 'Mussels', { serving: 85 }],
];
