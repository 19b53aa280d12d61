import type { CommonFoodRow } from './commonFoodRow';

export const NUTS: CommonFoodRow[] = [
  ['16098', 'Peanut butter', { tbsp: 16 }, ['pb']],
  ['12195', 'Almond butter', { tbsp: 16 }],
  ['12061', 'Almonds', { handful: 28, piece: 1.2 }, ['badam']],
  ['12155', 'Walnuts', { handful: 28, piece: 4 }],
  ['12585', 'Cashews', { handful: 28, piece: 1.6 }, ['cashew nuts']],
  ['16090', 'Peanuts', { handful: 28, piece: 1, pack: 50 }, ['groundnuts', 'salted peanuts']],
  ['12652', 'Pistachios', { handful: 28, piece: 0.6 }],
  ['12142', 'Pecans', { handful: 28, piece: 1.5 }],
  ['12120', 'Hazelnuts', { handful: 28, piece: 1.4 }],
  ['12635', 'Mixed nuts', { handful: 28, pack: 50 }, ['nuts', 'dry fruits']],
  ['12104', 'Coconut', { piece: 45, cup: 80 }],
  ['12006', 'Chia seeds', { tbsp: 12 }, ['chia']],
  ['12220', 'Flaxseed', { tbsp: 10 }, ['flax seeds', 'linseed']],
  ['12036', 'Sunflower seeds', { handful: 28 }],
  ['12014', 'Pumpkin seeds', { handful: 28 }],
  ['19059', 'Trail mix', { handful: 40 }],
  ['12131', 'Macadamia nuts', { handful: 28, piece: 2.5 }, ['macadamias']],
  ['12078', 'Brazil nuts', { handful: 28, piece: 5 }],
  ['12166', 'Tahini', { tbsp: 15 }],
];
