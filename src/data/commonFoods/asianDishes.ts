import { combineRecipes } from './combineRecipes';
import type { CommonFoodRow } from './commonFoodRow';
import { MAIN_INGREDIENTS } from './mainIngredients';

const PORTIONS = { serving: 220, cup: 160, plate: 300 };

export const ASIAN_DISHES: CommonFoodRow[] = [
  ['36602', 'Fried rice', { cup: 137, plate: 300 }],
  ['36621', 'Sweet and sour chicken', { serving: 200 }],
  ['36601', 'Egg roll', { roll: 89 }, ['spring roll', 'vegetable spring roll']],
  [
    { rice: 125, rawSalmon: 50, sugar: 4 },
    'Salmon sushi',
    { serving: 180, piece: 30 },
    ['sushi', 'sushi roll', 'nigiri', 'maki', 'salmon roll'],
  ],
  [
    { rice: 125, surimi: 35, avocado: 25, cucumber: 10, sugar: 4 },
    'California roll',
    { roll: 200, piece: 25 },
  ],
  [
    '32013',
    'Dumplings',
    { serving: 174, piece: 29 },
    ['potstickers', 'gyoza', 'pork dumplings', 'dim sum', 'wontons'],
  ],
  ['36622', 'Sweet and sour pork', PORTIONS],
  ['36629', 'Orange chicken', PORTIONS],
  ['36618', "General Tso's chicken", PORTIONS, ['general tso']],
  ['36633', 'Sesame chicken', PORTIONS, ['honey chicken']],
  ['36619', 'Kung pao chicken', PORTIONS, ['kung pao', 'cashew chicken']],
  ['36603', 'Beef and broccoli', PORTIONS, ['beef in black bean sauce']],
  [
    { steak: 120, flour: 20, sugar: 20, oil: 20, onion: 40 },
    'Crispy chilli beef',
    PORTIONS,
    ['crispy beef', 'mongolian beef'],
  ],
  [{ chicken: 170, sugar: 16, oil: 6 }, 'Teriyaki chicken', PORTIONS],
  [
    { chicken: 120, flour: 18, onion: 60, oil: 20 },
    'Chilli chicken',
    PORTIONS,
    ['chicken manchurian'],
  ],
  [{ freshCheese: 110, flour: 15, onion: 70, oil: 16 }, 'Chilli paneer', PORTIONS],
  [
    { cauliflower: 140, flour: 30, onion: 30, oil: 20, sugar: 5 },
    'Gobi manchurian',
    PORTIONS,
    ['manchurian', 'veg manchurian'],
  ],
  [
    { duck: 100, flour: 40, cucumber: 30, sugar: 10 },
    'Crispy duck with pancakes',
    { serving: 220, piece: 55 },
    ['crispy duck', 'peking duck'],
  ],
  [
    { rice: 125, tuna: 50, mayonnaise: 12, sugar: 4 },
    'Spicy tuna roll',
    { roll: 190, piece: 24 },
    ['tuna sushi'],
  ],
  [{ rawSalmon: 100 }, 'Salmon sashimi', { serving: 100, piece: 20 }, ['sashimi']],
  [
    { flour: 60, cabbage: 80, carrot: 20, oil: 6 },
    'Vegetable momos',
    { plate: 180, piece: 30 },
    ['momos'],
  ],
  [{ flour: 60, chicken: 60, onion: 20, oil: 6 }, 'Chicken momos', { plate: 180, piece: 30 }],
  [
    { noodles: 200, cabbage: 50, carrot: 30, oil: 16 },
    'Hakka noodles',
    { plate: 300, cup: 160 },
    ['veg hakka noodles', 'veg noodles'],
  ],
  ['36623', 'Chicken chow mein', { plate: 400, cup: 162 }, ['chow mein', 'special chow mein']],
  ...combineRecipes(MAIN_INGREDIENTS, [
    [{ noodles: 190, cabbage: 40, onion: 20, oil: 15 }, 'chow mein', { plate: 260, cup: 160 }],
    [
      { noodles: 190, cabbage: 40, onion: 20, oil: 15 },
      'lo mein',
      { plate: 260, cup: 160 },
      ['lo mein', 'chicken noodles', 'singapore noodles', 'yakisoba'],
    ],
    [
      { riceNoodles: 190, egg: 25, peanuts: 15, sugar: 14, oil: 18 },
      'pad thai',
      { plate: 270, cup: 200 },
      ['pad thai', 'pad see ew'],
    ],
    [{ mixedVegetables: 165, oil: 12 }, 'stir-fry', { plate: 200, cup: 160 }, ['stir fry']],
  ]),
];
