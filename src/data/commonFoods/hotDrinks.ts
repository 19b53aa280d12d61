import { combineRecipes, type Variant } from './combineRecipes';
import type { CommonFoodRow } from './commonFoodRow';

const CUP_SIZES = { cup: 360, medium: 360, small: 240, large: 480 };

function listMilks(grams: number): Variant[] {
  return [
    [{ oats: grams * 0.1, oil: grams * 0.015, water: grams * 0.885 }, 'Oat milk', ['oat']],
    [{ almondMilk: grams }, 'Almond milk', ['almond']],
    [{ soyMilk: grams }, 'Soy milk', ['soy']],
    [{ skimMilk: grams }, 'Skinny', ['skim milk', 'nonfat']],
    [{ milk: grams }, 'Whole milk'],
  ];
}

export const HOT_DRINKS: CommonFoodRow[] = [
  [
    '14209',
    'Coffee',
    { cup: 237, small: 240, medium: 360, large: 480 },
    ['black coffee', 'americano', 'filter coffee', 'cold brew', 'instant coffee', 'drip coffee'],
  ],
  ['14210', 'Espresso', { shot: 30 }],
  ['14201', 'Decaf coffee', { cup: 237 }, ['decaf']],
  [
    '14355',
    'Tea',
    { cup: 237 },
    ['earl grey', 'unsweetened tea', 'unsweet tea', 'unsweetened iced tea', 'black tea'],
  ],
  ['14278', 'Green tea', { cup: 245 }],
  ['14381', 'Herbal tea', { cup: 237 }, ['peppermint tea', 'chamomile tea', 'mint tea', 'rooibos']],
  ['01105', 'Hot chocolate', { cup: 250 }, ['hot cocoa', 'cocoa']],
  [
    { reducedFatMilk: 300, espresso: 60 },
    'Latte',
    CUP_SIZES,
    ['caffe latte', 'cafe latte', 'cafe au lait'],
  ],
  [
    { reducedFatMilk: 180, espresso: 60 },
    'Cappuccino',
    { cup: 240, medium: 240, small: 180, large: 360 },
  ],
  [{ milk: 160, espresso: 60 }, 'Flat white', { cup: 220 }],
  [
    { milk: 90, sugar: 10 },
    'Masala chai',
    { cup: 180 },
    ['chai', 'masala tea', 'milk tea', 'chai tea', 'ginger tea'],
  ],
  [{ reducedFatMilk: 270, espresso: 60, sugar: 20, cocoa: 6 }, 'Mocha', CUP_SIZES, ['white mocha']],
  [
    { milk: 170, espresso: 30, sugar: 42 },
    'Coffee frappé',
    { cup: 400 },
    ['frappuccino', 'frappe', 'mocha frappuccino', 'cold coffee'],
  ],
  [{ reducedFatMilk: 30 }, 'White coffee', { cup: 240 }, ['white americano']],
  [{ reducedFatMilk: 30 }, 'Milky tea', { cup: 240 }, ['cuppa', 'builders tea']],
  [{ milk: 60, espresso: 60 }, 'Cortado', { cup: 120 }],
  [{ milk: 15, espresso: 45 }, 'Macchiato', { cup: 60 }],
  [
    { reducedFatMilk: 280, espresso: 60, sugar: 16 },
    'Latte with syrup',
    CUP_SIZES,
    ['vanilla latte', 'caramel latte', 'hazelnut latte', 'caramel macchiato'],
  ],
  [{ reducedFatMilk: 260, espresso: 40, sugar: 26, cream: 18 }, 'Pumpkin spice latte', CUP_SIZES],
  [{ reducedFatMilk: 190, sugar: 24 }, 'Chai latte', CUP_SIZES, ['chai tea latte', 'dirty chai']],
  [{ reducedFatMilk: 290, sugar: 12 }, 'Matcha latte', CUP_SIZES, ['matcha']],
  [{ milk: 100, espresso: 35, sugar: 8 }, 'Indian filter coffee', { cup: 150 }, ['milk coffee']],
  [{ milk: 150, tapioca: 35, sugar: 32 }, 'Bubble tea', { cup: 480 }, ['boba', 'boba tea']],
  ['14312', 'Malted milk drink', { cup: 265 }, ['horlicks', 'ovaltine', 'bournvita']],
  ...combineRecipes(listMilks(300), [
    [{ espresso: 60 }, 'latte', { cup: 60, medium: 360, small: 240, large: 480 }],
  ]),
  ...combineRecipes(listMilks(170), [
    [{ espresso: 60 }, 'cappuccino', { cup: 70 }],
    [{ espresso: 60 }, 'flat white', { cup: 50 }],
  ]),
];
