import type { CommonFoodRow } from './commonFoodRow';

export const CONDIMENTS: CommonFoodRow[] = [
  ['04053', 'Olive oil', { tbsp: 13.5 }, ['oil', 'extra virgin olive oil']],
  ['04582', 'Canola oil', { tbsp: 14 }, ['vegetable oil', 'rapeseed oil']],
  ['04047', 'Coconut oil', { tbsp: 13.6 }],
  ['04611', 'Margarine', { tbsp: 14.2 }],
  ['04025', 'Mayonnaise', { tbsp: 13.8 }, ['mayo']],
  ['11935', 'Ketchup', { tbsp: 17 }, ['tomato ketchup']],
  ['02046', 'Mustard', { tsp: 5 }],
  ['06150', 'Barbecue sauce', { tbsp: 17 }, ['bbq sauce']],
  ['16123', 'Soy sauce', { tbsp: 16 }, ['soya sauce']],
  ['06168', 'Hot sauce', { tsp: 4.7 }],
  ['06164', 'Salsa', { tbsp: 18 }],
  ['06931', 'Marinara sauce', { serving: 132 }, ['pasta sauce', 'tomato sauce']],
  ['06626', 'Pesto', { tbsp: 16 }],
  ['06116', 'Gravy', { serving: 58 }],
  ['04639', 'Ranch dressing', { tbsp: 15 }, ['ranch']],
  ['04114', 'Italian dressing', { tbsp: 14.7 }, ['salad dressing', 'vinaigrette']],
  ['43015', 'Caesar dressing', { tbsp: 14.7 }],
  ['02069', 'Balsamic vinegar', { tbsp: 16 }],
  ['02047', 'Salt', { tsp: 6 }],
];
