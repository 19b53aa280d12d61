import { combineRecipes, type Variant } from './combineRecipes';
import type { CommonFoodRow } from './commonFoodRow';

const FILLINGS: Variant[] = [
  [{ beef: 45 }, 'Beef', ['ground beef', 'birria', 'barbacoa']],
  [{ chicken: 55 }, 'Chicken'],
  [{ steak: 50 }, 'Steak', ['carne asada']],
  [{ pork: 50 }, 'Pork', ['carnitas', 'al pastor']],
  [{ cod: 50, flour: 6, oil: 5 }, 'Fish'],
  [{ shrimp: 55 }, 'Shrimp'],
  [{ mixedVegetables: 55 }, 'Veggie'],
];

export const MEXICAN_DISHES: CommonFoodRow[] = [
  [
    '21519',
    'Breakfast burrito',
    { burrito: 109 },
    ['egg burrito', 'breakfast taco', 'breakfast wrap'],
  ],
  ['21061', 'Bean and cheese burrito', { burrito: 185 }, ['bean burrito']],
  ['36052', 'Cheese quesadilla', { quesadilla: 194 }, ['quesadilla']],
  ['36050', 'Cheese enchilada', { enchilada: 137 }, ['enchilada']],
  ['21078', 'Nachos with cheese', { serving: 80 }, ['nachos', 'chips and queso']],
  ['21080', 'Loaded nachos', { serving: 222 }],
  ['36412', 'Pork tamale', { piece: 142 }, ['tamale']],
  ['36403', 'Beef empanada', { piece: 89 }, ['empanada']],
  ['21064', 'Beef burrito', { burrito: 241 }, ['burrito', 'beef and bean burrito']],
  ['21082', 'Beef taco', { taco: 69 }, ['taco', 'ground beef taco', 'birria taco']],
  ['21487', 'Chicken taco', { taco: 98 }],
  ['21488', 'Chicken quesadilla', { quesadilla: 180 }],
  ...combineRecipes(FILLINGS, [
    [{ cornTortilla: 28, cheddar: 7, tomato: 15 }, 'taco', { taco: 50 }],
    [
      { tortilla: 100, rice: 90, blackBeans: 70, cheddar: 25, tomato: 30 },
      'burrito',
      { burrito: 315 },
    ],
    [
      { rice: 170, blackBeans: 110, tomato: 70, cheddar: 28, avocado: 30 },
      'burrito bowl',
      { bowl: 410 },
      ['burrito bowl', 'chipotle bowl'],
    ],
    [{ tortilla: 70, cheddar: 55 }, 'quesadilla', { quesadilla: 125 }],
    [{ cornTortilla: 28, cheddar: 18, tomatoSauce: 45, oil: 3 }, 'enchilada', { enchilada: 95 }],
    [{ tortilla: 49, onion: 35, oil: 5 }, 'fajita', { fajita: 90 }],
  ]),
];
