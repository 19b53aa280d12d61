import { combineRecipes } from './combineRecipes';
import type { CommonFoodRow } from './commonFoodRow';
import { MAIN_INGREDIENTS } from './mainIngredients';

export const RICE_DISHES: CommonFoodRow[] = [
  [
    { rice: 220, mixedVegetables: 68, ghee: 12 },
    'Vegetable pulao',
    { plate: 300, cup: 170, bowl: 220 },
    ['pulao', 'peas pulao'],
  ],
  [
    { rawRice: 40, rawPigeonPeas: 25, ghee: 7 },
    'Khichdi',
    { bowl: 250, cup: 220, plate: 350 },
    ['dal khichdi', 'moong dal khichdi'],
  ],
  [
    { rawRice: 50, potato: 25, onion: 25, peanuts: 8, oil: 8 },
    'Poha',
    { bowl: 180, cup: 150, plate: 220 },
  ],
  [
    { semolina: 48, onion: 20, mixedVegetables: 20, oil: 9 },
    'Upma',
    { bowl: 200, cup: 200, plate: 250 },
    ['rava upma'],
  ],
  [{ rice: 130, yogurt: 115, oil: 4 }, 'Curd rice', { bowl: 250, cup: 230 }],
  [
    { rice: 190, ghee: 7 },
    'Pilau rice',
    { serving: 200, cup: 160, bowl: 200, plate: 300 },
    ['jeera rice', 'ghee rice', 'rice pilaf', 'yellow rice'],
  ],
  [
    { rice: 180, peanuts: 10, oil: 9 },
    'Lemon rice',
    { bowl: 200, cup: 165, plate: 300 },
    ['tamarind rice', 'tomato rice'],
  ],
  [
    { rice: 180, tomato: 60, onion: 25, oil: 12 },
    'Jollof rice',
    { plate: 270, cup: 170 },
    ['jollof'],
  ],
  [
    { rawRice: 40, rawMungBeans: 20, ghee: 12, cashews: 5 },
    'Pongal',
    { bowl: 220, cup: 220, plate: 300 },
  ],
  [
    { tapioca: 60, potato: 35, peanuts: 18, ghee: 9 },
    'Sabudana khichdi',
    { bowl: 200, cup: 180, plate: 250 },
    ['sabudana'],
  ],
  ['36417', 'Mexican rice', { cup: 116 }, ['spanish rice']],
  ['36406', 'Red beans and rice', { plate: 350 }, ['rice and peas']],
  [
    { rice: 220, chicken: 50, shrimp: 50, peas: 25, tomato: 30, oil: 14 },
    'Paella',
    { plate: 380, cup: 200 },
  ],
  [{ rice: 200, steak: 60, egg: 50, spinach: 50, carrot: 40, oil: 12 }, 'Bibimbap', { bowl: 450 }],
  [
    { rice: 190, rawSalmon: 100, avocado: 45, cucumber: 50, mayonnaise: 12 },
    'Poke bowl',
    { bowl: 420 },
    ['poke', 'salmon poke bowl'],
  ],
  [
    { rice: 200, chicken: 110, breadcrumbs: 25, flour: 12, onion: 40, oil: 24 },
    'Chicken katsu curry with rice',
    { plate: 500 },
    ['katsu curry', 'chicken katsu curry'],
  ],
  [
    { rawRice: 75, butter: 14, parmesan: 18, onion: 25 },
    'Risotto',
    { plate: 320, cup: 220 },
    ['mushroom risotto'],
  ],
  ...combineRecipes(MAIN_INGREDIENTS, [
    [
      { rice: 220, yogurt: 25, onion: 30, ghee: 18 },
      'biryani',
      { plate: 260, cup: 180, bowl: 250 },
      ['biryani', 'hyderabadi biryani'],
    ],
    [
      { rice: 200, peas: 15, onion: 15, oil: 14 },
      'fried rice',
      { plate: 230, cup: 150, bowl: 250 },
      ['special fried rice', 'nasi goreng'],
    ],
  ]),
];
