import type { CommonFoodRow } from './commonFoodRow';

const PORTIONS = { bowl: 372, cup: 248 };

export const SOUPS: CommonFoodRow[] = [
  ['06419', 'Chicken noodle soup', PORTIONS, ['soup', 'chicken soup']],
  [
    '06559',
    'Tomato soup',
    { bowl: 372, cup: 248, can: 400 },
    ['tomato basil soup', 'tomato and basil soup'],
  ],
  ['06468', 'Vegetable soup', { bowl: 362, cup: 241 }],
  ['06440', 'Minestrone', { bowl: 362, cup: 241 }, ['minestrone soup']],
  ['06443', 'Mushroom soup', PORTIONS],
  [
    '22904',
    'Chili con carne',
    { cup: 242, bowl: 363 },
    ['chili', 'chilli', 'beef chili', 'turkey chili'],
  ],
  [
    '22905',
    'Beef stew',
    { cup: 196, bowl: 294 },
    ['stew', 'beef casserole', 'irish stew', 'lamb stew'],
  ],
  ['27042', 'Clam chowder', { bowl: 381, cup: 254 }],
  [{ riceNoodles: 200, beef: 75, onion: 25 }, 'Beef pho', { bowl: 650 }, ['pho']],
  [{ tomato: 70, rawPigeonPeas: 8, ghee: 3 }, 'Rasam', { bowl: 240, cup: 240 }],
  [
    '06583',
    'Instant noodles, dry',
    { pack: 81, bowl: 81, plate: 81 },
    [
      'instant noodles',
      'instant ramen',
      'ramen noodles',
      'maggi',
      'maggi noodles',
      'pot noodle',
      'cup noodles',
    ],
  ],
  [
    { noodles: 200, pork: 60, egg: 50, miso: 15, oil: 10 },
    'Ramen',
    { bowl: 650 },
    ['pork ramen', 'tonkotsu ramen'],
  ],
  ['27002', 'Wonton soup', PORTIONS],
  ['27001', 'Hot and sour soup', PORTIONS],
  ['06253', 'Potato soup', PORTIONS, ['leek and potato soup']],
  ['06194', 'Broth', { cup: 249 }, ['chicken broth', 'bone broth']],
  [{ miso: 17, tofu: 15 }, 'Miso soup', { bowl: 240, cup: 240 }],
  [{ lentils: 160, carrot: 40, onion: 30, oil: 6 }, 'Lentil soup', PORTIONS],
  [
    { squash: 220, onion: 30, cream: 15, oil: 4 },
    'Butternut squash soup',
    PORTIONS,
    ['pumpkin soup', 'carrot soup', 'carrot and coriander soup'],
  ],
  [
    { cauliflower: 90, milk: 150, cheddar: 40, butter: 10, flour: 10 },
    'Broccoli cheddar soup',
    PORTIONS,
    ['broccoli cheese soup'],
  ],
  [{ chicken: 55, sausage: 40, okra: 50, flour: 14, oil: 12 }, 'Gumbo', PORTIONS],
  [
    { chicken: 100, potato: 80, carrot: 60, onion: 30, flour: 8, oil: 8 },
    'Chicken casserole',
    PORTIONS,
    ['chicken stew'],
  ],
];
