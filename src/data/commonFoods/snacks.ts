import type { CommonFoodRow } from './commonFoodRow';

export const SNACKS: CommonFoodRow[] = [
  ['19411', 'Potato chips', { serving: 28, piece: 2, pack: 28 }, ['chips', 'crisps']],
  ['19056', 'Tortilla chips', { serving: 28, piece: 2.5, pack: 28 }, ['corn chips']],
  ['19034', 'Popcorn, air-popped', { serving: 24 }, ['popcorn']],
  ['19047', 'Pretzels', { handful: 28 }],
  ['18229', 'Crackers', { serving: 16, piece: 3.2 }],
  ['18228', 'Saltines', { serving: 15, piece: 3 }, ['saltine crackers']],
  ['19816', 'Rice cake', { cake: 9 }],
  ['19015', 'Granola bar', { bar: 25 }, ['cereal bar', 'muesli bar']],
  ['25015', 'Protein bar', { bar: 60 }],
  ['19057', 'Nacho cheese tortilla chips', { serving: 28, pack: 28 }, ['doritos']],
  ['42200', 'Papad', { piece: 12 }, ['poppadom', 'papadum']],
  ['19002', 'Beef jerky', { serving: 28, piece: 20 }, ['jerky']],
  [{ sausage: 40, flour: 28, butter: 15 }, 'Sausage roll', { roll: 100 }],
  [{ potato: 35, flour: 18, peas: 6, oil: 10 }, 'Samosa', { piece: 70 }],
  [
    { onion: 60, chickpeaFlour: 38, oil: 16 },
    'Pakora',
    { serving: 100, piece: 25 },
    ['onion bhaji'],
  ],
  ['28280', 'Cheez-It crackers', { serving: 30 }, ['cheez its']],
  ['28361', 'Goldfish crackers', { serving: 30 }, ['goldfish']],
  [{ rawBlackGram: 22, oil: 7 }, 'Medu vada', { piece: 50 }, ['vada']],
  [{ chickpeaFlour: 42, oil: 4, sugar: 5 }, 'Dhokla', { serving: 120, piece: 30 }],
];
