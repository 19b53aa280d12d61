import type { CommonFoodRow } from './commonFoodRow';

export const SALADS: CommonFoodRow[] = [
  ['15128', 'Tuna salad', { serving: 100 }, ['tuna mayo']],
  ['11414', 'Potato salad', { serving: 125 }],
  ['21127', 'Coleslaw', { serving: 100 }, ['slaw', 'cole slaw']],
  [
    { lettuce: 105, caesarDressing: 30, croutons: 15, parmesan: 10 },
    'Caesar salad',
    { bowl: 160, cup: 80 },
  ],
  [
    { lettuce: 105, chicken: 85, caesarDressing: 30, croutons: 15, parmesan: 10 },
    'Chicken Caesar salad',
    { bowl: 245 },
  ],
  [{ tomato: 95, cucumber: 85, feta: 40, onion: 16, oil: 14 }, 'Greek salad', { bowl: 250 }],
  [
    { chicken: 80, mayonnaise: 25, onion: 15 },
    'Chicken salad with mayonnaise',
    { serving: 120, cup: 220 },
    ['chicken mayo', 'coronation chicken'],
  ],
  [
    { lettuce: 55, tomato: 35, cucumber: 30 },
    'Salad, no dressing',
    { bowl: 120, cup: 60, plate: 150 },
    ['salad', 'green salad', 'side salad', 'garden salad', 'mixed salad', 'cucumber salad'],
  ],
  [
    { lettuce: 100, chicken: 100, tomato: 50, cucumber: 40, oil: 10 },
    'Grilled chicken salad',
    { bowl: 300 },
    ['chicken salad'],
  ],
  [
    {
      lettuce: 100,
      chicken: 80,
      egg: 50,
      avocado: 50,
      tomato: 50,
      bacon: 20,
      blueCheese: 25,
      oil: 12,
    },
    'Cobb salad',
    { bowl: 390 },
  ],
  [{ tomato: 130, mozzarella: 80, oil: 10 }, 'Caprese salad', { plate: 220 }, ['caprese']],
  [{ egg: 100, mayonnaise: 22 }, 'Egg salad', { serving: 122, cup: 220 }, ['egg mayo']],
  [
    { pasta: 130, tomato: 30, cucumber: 25, oil: 14 },
    'Pasta salad',
    { serving: 200, cup: 180 },
    ['macaroni salad'],
  ],
  [
    { chickpeas: 120, tomato: 40, cucumber: 40, oil: 8 },
    'Chickpea salad',
    { bowl: 210, cup: 170 },
    ['bean salad', 'chana chaat'],
  ],
  [{ shrimp: 80, mayonnaise: 25, lettuce: 30 }, 'Prawn cocktail', { serving: 135 }],
];
