import type { CommonFoodRow } from './commonFoodRow';

export const DAIRY: CommonFoodRow[] = [
  ['01077', 'Whole milk', { cup: 244 }, ['milk', 'full fat milk']],
  ['01079', '2% milk', { cup: 244 }, ['semi skimmed milk', 'reduced fat milk']],
  ['01082', '1% milk', { cup: 244 }, ['low fat milk']],
  ['01085', 'Skim milk', { cup: 245 }, ['skimmed milk', 'nonfat milk', 'fat free milk']],
  ['01103', 'Chocolate milk', { cup: 250 }],
  ['14091', 'Almond milk, unsweetened', { cup: 262 }, ['almond milk']],
  ['16120', 'Soy milk', { cup: 243 }, ['soya milk', 'soymilk']],
  [
    '01116',
    'Plain yogurt',
    { pot: 170, cup: 245 },
    ['yogurt', 'yoghurt', 'natural yoghurt', 'plain yoghurt'],
  ],
  ['01293', 'Greek yogurt', { pot: 170, cup: 245 }, ['greek yoghurt', 'plain greek yogurt']],
  ['01256', 'Nonfat Greek yogurt', { pot: 170, cup: 245 }, ['fat free greek yoghurt']],
  ['01121', 'Fruit yogurt', { pot: 170, cup: 245 }, ['fruit yoghurt', 'strawberry yogurt']],
  ['01001', 'Butter', { tbsp: 14.2, pat: 5 }],
  ['01049', 'Half and half', { tbsp: 15 }],
  ['01053', 'Heavy cream', { tbsp: 15 }, ['cream', 'double cream', 'whipping cream']],
  ['01054', 'Whipped cream', { tbsp: 3 }],
  ['01056', 'Sour cream', { tbsp: 12 }, ['soured cream']],
  ['01067', 'Coffee creamer', { tbsp: 15 }, ['creamer']],
  ['14058', 'Whey protein powder', { scoop: 30 }, ['protein powder', 'whey', 'whey protein']],
];
