import type { CommonFoodRow } from './commonFoodRow';

export const LEGUMES: CommonFoodRow[] = [
  ['16015', 'Black beans', { cup: 172, can: 240 }, ['beans']],
  ['16028', 'Kidney beans', { cup: 177, can: 240 }],
  ['16043', 'Pinto beans', { cup: 171 }],
  ['16006', 'Baked beans', { cup: 254, can: 415 }, ['heinz beans']],
  ['16103', 'Refried beans', { cup: 238 }],
  ['16057', 'Chickpeas', { cup: 164, can: 240 }, ['garbanzo beans', 'chick peas', 'chana']],
  ['16070', 'Lentils', { cup: 198 }],
  ['11212', 'Edamame', { cup: 155 }],
  ['16158', 'Hummus', { serving: 45, tbsp: 15 }, ['houmous']],
  ['16426', 'Tofu', { serving: 126 }],
  ['16114', 'Tempeh', { serving: 85 }],
  ['16072', 'Butter beans', { cup: 188 }, ['lima beans']],
  [{ soyFlour: 30 }, 'Soya chunks, dry', { serving: 30 }, ['soya chunks']],
  [{ chickpeaFlour: 30 }, 'Roasted chana', { handful: 30, cup: 110 }, ['roasted chickpeas']],
];
