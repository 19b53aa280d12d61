import type { CommonFoodRow } from './commonFoodRow';

export const GRAINS: CommonFoodRow[] = [
  [
    '20045',
    'White rice, cooked',
    { cup: 158, bowl: 200 },
    ['rice', 'white rice', 'basmati rice', 'jasmine rice', 'steamed rice', 'boiled rice'],
  ],
  ['20037', 'Brown rice, cooked', { cup: 202, bowl: 200 }, ['brown rice']],
  [
    '20121',
    'Pasta, cooked',
    { cup: 124, bowl: 250 },
    ['pasta', 'spaghetti', 'penne', 'macaroni', 'fusilli', 'linguine'],
  ],
  ['20044', 'White rice, dry', { serving: 75 }, ['dry rice', 'uncooked rice', 'raw rice']],
  ['20120', 'Pasta, dry', { serving: 75 }, ['dried pasta', 'uncooked pasta', 'dry spaghetti']],
  ['20125', 'Whole wheat pasta, cooked', { cup: 140 }, ['whole wheat pasta', 'wholemeal pasta']],
  ['20110', 'Egg noodles, cooked', { cup: 160 }, ['noodles', 'egg noodles']],
  ['20134', 'Rice noodles, cooked', { cup: 176 }, ['rice noodles']],
  ['08121', 'Oatmeal', { cup: 234, bowl: 234 }, ['porridge', 'cooked oats']],
  ['08120', 'Rolled oats, dry', { serving: 40 }, ['oats', 'rolled oats', 'porridge oats']],
  ['20137', 'Quinoa, cooked', { cup: 185 }, ['quinoa']],
  ['20029', 'Couscous, cooked', { cup: 157 }, ['couscous']],
  ['20013', 'Bulgur, cooked', { cup: 182 }, ['bulgur']],
  ['20081', 'Wheat flour', { cup: 125 }, ['flour', 'plain flour', 'all purpose flour']],
  ['08091', 'Grits', { cup: 257 }],
  ['08020', 'Corn flakes', { cup: 28, bowl: 40 }, ['cereal', 'cornflakes', 'breakfast cereal']],
  ['08013', 'Cheerios', { cup: 28, bowl: 40 }],
  ['08037', 'Granola', { serving: 50, bowl: 60 }],
  ['43218', 'Muesli', { serving: 55, bowl: 60 }],
];
