import type { CommonFoodRow } from './commonFoodRow';

export const SOUPS: CommonFoodRow[] = [
  ['06419', 'Chicken noodle soup', { bowl: 372, cup: 248 }, ['soup', 'chicken soup']],
  ['06559', 'Tomato soup', { bowl: 372, cup: 248 }],
  ['06468', 'Vegetable soup', { bowl: 362, cup: 241 }],
  ['06440', 'Minestrone', { bowl: 362, cup: 241 }, ['minestrone soup']],
  ['06443', 'Mushroom soup', { bowl: 372, cup: 248 }],
  ['06583', 'Instant ramen, dry', { pack: 81 }, ['ramen', 'instant noodles', 'ramen noodles']],
  ['22904', 'Chili con carne', { cup: 242, bowl: 363 }, ['chili', 'chilli', 'chilli con carne']],
  ['22905', 'Beef stew', { cup: 196, bowl: 294 }, ['stew']],
  ['27042', 'Clam chowder', { bowl: 381, cup: 254 }],
  [{ riceNoodles: 200, beef: 75, onion: 25 }, 'Beef pho', { bowl: 650 }, ['pho']],
  [{ tomato: 70, rawPigeonPeas: 8, ghee: 3 }, 'Rasam', { bowl: 240, cup: 240 }],
];
