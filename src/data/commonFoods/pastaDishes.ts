import type { CommonFoodRow } from './commonFoodRow';

const PORTIONS = { plate: 380, cup: 220, bowl: 330 };

export const PASTA_DISHES: CommonFoodRow[] = [
  [
    '36040',
    'Macaroni and cheese',
    { cup: 200 },
    ['mac and cheese', 'mac n cheese', 'macaroni cheese'],
  ],
  ['22977', 'Lasagna', { piece: 250, slice: 250 }, ['lasagne', 'beef lasagna']],
  [
    '36630',
    'Spaghetti bolognese',
    PORTIONS,
    ['spaghetti with meat sauce', 'spag bol', 'bolognese', 'pasta with meat sauce'],
  ],
  ['36055', 'Cheese ravioli', PORTIONS, ['ravioli']],
  [
    { pasta: 230, bacon: 30, egg: 40, parmesan: 20 },
    'Spaghetti carbonara',
    { plate: 320 },
    ['carbonara'],
  ],
  [
    { pasta: 230, cream: 55, butter: 12, parmesan: 23 },
    'Fettuccine Alfredo',
    { plate: 320 },
    ['alfredo', 'white sauce pasta', 'creamy pasta'],
  ],
  [
    { pasta: 200, tuna: 70, tomato: 80, cheddar: 30 },
    'Tuna pasta bake',
    { plate: 380 },
    ['tuna pasta', 'tuna casserole'],
  ],
  ['36038', 'Spaghetti and meatballs', PORTIONS],
  [
    '36046',
    'Pasta with tomato sauce',
    PORTIONS,
    ['tomato pasta', 'red sauce pasta', 'penne arrabbiata'],
  ],
  ['22956', 'Vegetable lasagna', { piece: 250 }],
  ['22901', 'Cheese tortellini', { serving: 150 }, ['tortellini']],
  [{ pasta: 250, chicken: 80, cream: 50, butter: 10, parmesan: 20 }, 'Chicken Alfredo', PORTIONS],
  [{ pasta: 210, chicken: 80, tomatoSauce: 90, oil: 6 }, 'Chicken pasta', PORTIONS],
  [
    { pasta: 200, tomatoSauce: 120, mozzarella: 60 },
    'Pasta bake',
    PORTIONS,
    ['baked ziti', 'cannelloni'],
  ],
  [
    { pasta: 230, shrimp: 120, butter: 18, oil: 12 },
    'Shrimp scampi with pasta',
    PORTIONS,
    ['shrimp scampi', 'shrimp pasta'],
  ],
  [{ pasta: 240, pesto: 40 }, 'Pesto pasta', { plate: 280, cup: 150 }],
  [
    { pasta: 200, steak: 90, mushrooms: 50, cream: 40 },
    'Beef stroganoff',
    PORTIONS,
    ['stroganoff'],
  ],
  [{ potato: 140, flour: 50, egg: 10 }, 'Gnocchi', { serving: 200, cup: 150 }],
];
