import type { CommonFoodRow } from './commonFoodRow';

export const LEGUMES: CommonFoodRow[] = [
  ['16015', 'Black beans', { cup: 172 }, ['beans']],
  ['16028', 'Kidney beans', { cup: 177 }],
  ['16043', 'Pinto beans', { cup: 171 }],
  ['16006', 'Baked beans', { cup: 254, can: 415 }],
  ['16103', 'Refried beans', { cup: 238 }],
  ['16057', 'Chickpeas', { cup: 164 }, ['garbanzo beans', 'chick peas']],
  ['16070', 'Lentils', { cup: 198 }],
  ['11212', 'Edamame', { cup: 155 }],
  ['16158', 'Hummus', { tbsp: 15 }, ['houmous']],
  ['16426', 'Tofu', { serving: 126 }],
  ['16114', 'Tempeh', { serving: 85 }],
];
