import type { CommonFoodRow } from './commonFoodRow';

export const DISHES: CommonFoodRow[] = [
  [
    '22906',
    'Chicken pot pie',
    { pie: 302 },
    ['chicken pie', 'pot pie', 'chicken and mushroom pie', 'chicken and leek pie'],
  ],
  ['16138', 'Falafel', { serving: 85, piece: 17 }],
  [
    { cod: 140, flour: 25, oil: 18, fries: 200 },
    'Fish and chips',
    { serving: 400 },
    ['cod and chips'],
  ],
  [{ potato: 170, lamb: 85, mixedVegetables: 50, butter: 8 }, "Shepherd's pie", { serving: 350 }],
  [{ potato: 170, beef: 85, mixedVegetables: 50, butter: 8 }, 'Cottage pie', { serving: 350 }],
  [
    { flour: 60, butter: 30, beef: 45, potato: 65, onion: 20 },
    'Cornish pasty',
    { pasty: 230 },
    ['pasty'],
  ],
  [
    { sausage: 96, bacon: 24, egg: 50, bakedBeans: 130, toast: 26, oil: 8 },
    'Full English breakfast',
    { plate: 380 },
    ['full english', 'fry up', 'english breakfast'],
  ],
  [{ splitPeas: 110 }, 'Mushy peas', { serving: 150 }],
  [
    { pastry: 85, steak: 75, onion: 20, flour: 6 },
    'Steak pie',
    { pie: 230, slice: 180 },
    ['steak and kidney pie', 'steak and ale pie', 'meat pie'],
  ],
  [{ pastry: 60, pork: 65 }, 'Pork pie', { pie: 140 }],
  [
    { potato: 170, cod: 70, salmon: 40, milk: 70, butter: 14, flour: 7 },
    'Fish pie',
    { serving: 370 },
  ],
  [{ puffPastry: 55, steak: 38, flour: 4 }, 'Steak bake', { piece: 135 }],
  [
    { puffPastry: 55, cheddar: 25, potato: 30, onion: 15 },
    'Cheese and onion pasty',
    { pasty: 140 },
    ['cheese and onion bake'],
  ],
  [{ sausage: 110, flour: 40, egg: 45, milk: 90, oil: 8 }, 'Toad in the hole', { serving: 260 }],
  [
    { sausage: 110, potato: 200, milk: 30, butter: 12 },
    'Sausages and mash',
    { plate: 380 },
    ['bangers and mash', 'sausage and mash'],
  ],
  [
    { roastBeef: 110, potato: 190, mixedVegetables: 140, flour: 18, egg: 15, oil: 18 },
    'Roast dinner',
    { plate: 550 },
    ['sunday roast', 'sunday dinner'],
  ],
  [
    { cauliflower: 140, milk: 70, cheddar: 28, butter: 7, flour: 7 },
    'Cauliflower cheese',
    { serving: 230 },
  ],
  [{ biscuit: 110, sausage: 35, milk: 110, flour: 8 }, 'Biscuits and gravy', { plate: 260 }],
  ['36059', 'Chicken parmesan', { serving: 250 }, ['chicken parm', 'chicken parmigiana']],
  ['18082', 'Stuffing', { serving: 100, ball: 30 }],
];
