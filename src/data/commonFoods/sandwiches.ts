import type { CommonFoodRow } from './commonFoodRow';

export const SANDWICHES: CommonFoodRow[] = [
  ['21102', 'Chicken sandwich', { sandwich: 187 }, ['chicken burger']],
  ['21124', 'Cold cut sub sandwich', { sandwich: 196 }, ['sub']],
  ['21156', 'Ham sub sandwich', { sandwich: 184 }, ['ham sandwich']],
  ['21155', 'Turkey sub sandwich', { sandwich: 184 }, ['turkey sandwich']],
  ['21126', 'Tuna sub sandwich', { sandwich: 237 }, ['tuna sandwich']],
  [{ bread: 58, cheddar: 42, butter: 8 }, 'Cheese sandwich', { sandwich: 108 }],
  [
    { bread: 58, cheddar: 42, butter: 12 },
    'Grilled cheese sandwich',
    { sandwich: 110 },
    ['grilled cheese', 'cheese toastie'],
  ],
  [
    { bread: 58, ham: 56, cheddar: 28, butter: 8 },
    'Ham and cheese sandwich',
    { sandwich: 150 },
    ['ham and cheese toastie'],
  ],
  [
    { bread: 58, bacon: 36, butter: 8 },
    'Bacon sandwich',
    { sandwich: 102 },
    ['bacon butty', 'bacon roll'],
  ],
  [
    { bread: 58, bacon: 36, tomato: 40, lettuce: 12, mayonnaise: 14 },
    'BLT sandwich',
    { sandwich: 160 },
    ['blt'],
  ],
  [
    { bread: 58, egg: 75, mayonnaise: 17 },
    'Egg salad sandwich',
    { sandwich: 150 },
    ['egg sandwich', 'egg mayo sandwich'],
  ],
  [
    { bread: 58, peanutButter: 32, jam: 20 },
    'Peanut butter and jelly sandwich',
    { sandwich: 110 },
    ['pb&j', 'pbj'],
  ],
  [{ bread: 58, peanutButter: 32 }, 'Peanut butter sandwich', { sandwich: 90 }],
  [
    { tortilla: 70, chicken: 85, lettuce: 20, tomato: 20, mayonnaise: 15 },
    'Chicken wrap',
    { wrap: 210 },
  ],
  [
    { pita: 80, lamb: 140, lettuce: 40, tomato: 40, mayonnaise: 20 },
    'Doner kebab',
    { kebab: 320 },
    ['kebab', 'gyro'],
  ],
  [{ toast: 35, avocado: 55 }, 'Avocado toast', { slice: 90 }],
  [{ bakedBeans: 200, toast: 52, butter: 8 }, 'Beans on toast', { serving: 260 }],
  [{ bun: 60, pulledPork: 140 }, 'Pulled pork sandwich', { sandwich: 200 }],
  [
    { bun: 90, beef: 120, cheddar: 40, onion: 30 },
    'Cheesesteak sandwich',
    { sandwich: 280 },
    ['philly cheesesteak'],
  ],
  [{ tortilla: 49, chicken: 50, onion: 35, oil: 5 }, 'Chicken fajita', { fajita: 140 }, ['fajita']],
];
