import type { CommonFoodRow } from './commonFoodRow';

export const SNACKS: CommonFoodRow[] = [
  ['19411', 'Potato chips', { serving: 28, piece: 2, bag: 28 }, ['chips', 'crisps']],
  ['19056', 'Tortilla chips', { serving: 28, piece: 2.5, bag: 28 }, ['corn chips']],
  ['19034', 'Popcorn, air-popped', { serving: 24 }, ['popcorn']],
  ['19047', 'Pretzels', { handful: 28 }],
  ['18229', 'Crackers', { serving: 16, piece: 3.2 }],
  ['18228', 'Saltines', { serving: 15, piece: 3 }, ['saltine crackers']],
  ['19816', 'Rice cake', { cake: 9 }],
  ['19015', 'Granola bar', { bar: 25 }, ['cereal bar', 'muesli bar']],
  ['25015', 'Protein bar', { bar: 60 }],
];
