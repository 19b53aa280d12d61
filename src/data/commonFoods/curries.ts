import { combineRecipes } from './combineRecipes';
import type { CommonFoodRow } from './commonFoodRow';
import { MAIN_INGREDIENTS } from './mainIngredients';

const PORTIONS = { bowl: 240, cup: 240, plate: 300 };
const SAUCE_PORTIONS = { ...PORTIONS, bowl: 150 };
const ONION_SAUCE = { onion: 50, tomato: 50, oil: 14 };

export const CURRIES: CommonFoodRow[] = [
  [{ chicken: 90, tomato: 80, cream: 30, butter: 14, cashews: 8 }, 'Butter chicken', PORTIONS],
  [
    { rawPigeonPeas: 50, onion: 20, tomato: 20, ghee: 8 },
    'Dal',
    PORTIONS,
    [
      'dal tadka',
      'dal fry',
      'toor dal',
      'moong dal',
      'lentil curry',
      'dal palak',
      'masoor dal',
      'chana dal',
      'tarka dal',
    ],
  ],
  [{ rawBlackGram: 48, tomato: 40, cream: 20, butter: 12 }, 'Dal makhani', PORTIONS],
  [{ rawPigeonPeas: 25, mixedVegetables: 50, tomato: 25, oil: 5 }, 'Sambar', PORTIONS, ['sambhar']],
  [{ kidneyBeans: 130, onion: 35, tomato: 45, oil: 10 }, 'Rajma', PORTIONS, ['rajma masala']],
  [
    { chickpeas: 130, onion: 35, tomato: 45, oil: 10 },
    'Chana masala',
    PORTIONS,
    ['chole', 'chickpea curry', 'chole masala'],
  ],
  [
    { spinach: 120, freshCheese: 70, onion: 25, oil: 10 },
    'Palak paneer',
    PORTIONS,
    ['saag paneer'],
  ],
  [
    { freshCheese: 85, tomato: 80, cream: 25, butter: 12, cashews: 8 },
    'Paneer butter masala',
    PORTIONS,
    ['shahi paneer', 'paneer makhani', 'butter paneer', 'paneer masala'],
  ],
  [{ potato: 100, cauliflower: 110, onion: 25, oil: 14 }, 'Aloo gobi', PORTIONS, ['gobi sabzi']],
  [
    { okra: 180, onion: 40, tomato: 30, oil: 16 },
    'Bhindi masala',
    PORTIONS,
    ['bhindi', 'bhindi fry', 'bhindi sabzi'],
  ],
  [{ freshCheese: 65, peas: 70, tomato: 55, onion: 30, oil: 10 }, 'Matar paneer', PORTIONS],
  [
    { mixedVegetables: 130, onion: 20, tomato: 20, oil: 9 },
    'Sabzi',
    { bowl: 170, cup: 200 },
    ['veg sabzi', 'mix veg', 'cabbage sabzi'],
  ],
  [
    { potato: 170, onion: 30, tomato: 30, oil: 12 },
    'Aloo sabzi',
    PORTIONS,
    [
      'potato curry',
      'aloo curry',
      'jeera aloo',
      'dum aloo',
      'bombay aloo',
      'aloo matar',
      'aloo bhaji',
    ],
  ],
  [{ potato: 120, spinach: 90, onion: 20, oil: 12 }, 'Saag aloo', PORTIONS, ['aloo palak']],
  [{ spinach: 190, onion: 30, ghee: 14 }, 'Saag', PORTIONS, ['sarson ka saag']],
  [
    { eggplant: 190, onion: 40, tomato: 40, oil: 14 },
    'Baingan bharta',
    PORTIONS,
    ['eggplant curry', 'baingan sabzi'],
  ],
  [
    { potato: 55, freshCheese: 40, tomato: 60, cream: 30, cashews: 10, oil: 16 },
    'Malai kofta',
    PORTIONS,
    ['kofta curry'],
  ],
  [{ yogurt: 110, chickpeaFlour: 25, oil: 10 }, 'Kadhi', PORTIONS],
  [
    { lamb: 120, peas: 30, onion: 45, tomato: 35, oil: 9 },
    'Keema',
    PORTIONS,
    ['keema matar', 'keema curry'],
  ],
  [
    { freshCheese: 100, onion: 30, tomato: 30, oil: 8 },
    'Paneer bhurji',
    { bowl: 160, cup: 200, plate: 200 },
  ],
  [
    { lamb: 90, onion: 50, tomato: 30, yogurt: 25, oil: 10 },
    'Lamb rogan josh',
    PORTIONS,
    ['rogan josh'],
  ],
  ...combineRecipes(MAIN_INGREDIENTS, [
    [ONION_SAUCE, 'curry', SAUCE_PORTIONS, ['curry']],
    [
      { tomato: 70, onion: 30, cream: 25, oil: 10 },
      'tikka masala',
      SAUCE_PORTIONS,
      ['tikka masala'],
    ],
    [{ onion: 40, cream: 30, cashews: 15, oil: 8 }, 'korma', SAUCE_PORTIONS, ['korma']],
    [ONION_SAUCE, 'madras', SAUCE_PORTIONS, ['madras']],
    [ONION_SAUCE, 'jalfrezi', SAUCE_PORTIONS, ['jalfrezi']],
    [ONION_SAUCE, 'vindaloo', SAUCE_PORTIONS, ['vindaloo']],
    [ONION_SAUCE, 'bhuna', SAUCE_PORTIONS, ['bhuna', 'chicken dopiaza']],
    [ONION_SAUCE, 'balti', SAUCE_PORTIONS, ['balti']],
    [ONION_SAUCE, 'kadai', SAUCE_PORTIONS],
    [{ spinach: 90, onion: 30, oil: 14 }, 'saag', SAUCE_PORTIONS],
    [{ lentils: 60, onion: 30, tomato: 30, oil: 12 }, 'dhansak', SAUCE_PORTIONS, ['dhansak']],
    [
      { coconutMilk: 90, mixedVegetables: 45, oil: 5 },
      'Thai curry',
      SAUCE_PORTIONS,
      [
        'thai curry',
        'thai green curry',
        'thai red curry',
        'green curry',
        'red curry',
        'massaman curry',
        'panang curry',
      ],
    ],
  ]),
];
