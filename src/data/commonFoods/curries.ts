import type { CommonFoodRow } from './commonFoodRow';

const PORTIONS = { bowl: 240, cup: 240, plate: 300 };

export const CURRIES: CommonFoodRow[] = [
  [{ chicken: 90, onion: 50, tomato: 50, oil: 14 }, 'Chicken curry', PORTIONS, ['curry']],
  [{ chicken: 90, tomato: 80, cream: 30, butter: 14, cashews: 8 }, 'Butter chicken', PORTIONS],
  [
    { chicken: 90, tomato: 70, onion: 30, cream: 25, oil: 10 },
    'Chicken tikka masala',
    PORTIONS,
    ['tikka masala'],
  ],
  [
    { chicken: 90, onion: 40, cream: 30, cashews: 15, oil: 8 },
    'Chicken korma',
    PORTIONS,
    ['korma'],
  ],
  [
    { lamb: 90, onion: 50, tomato: 50, oil: 10 },
    'Lamb curry',
    PORTIONS,
    ['mutton curry', 'rogan josh'],
  ],
  [{ cod: 100, coconutMilk: 40, onion: 35, tomato: 35, oil: 9 }, 'Fish curry', PORTIONS],
  [{ egg: 100, onion: 50, tomato: 50, oil: 12 }, 'Egg curry', PORTIONS],
  [
    { chicken: 70, coconutMilk: 90, mixedVegetables: 45, oil: 5 },
    'Thai chicken curry',
    PORTIONS,
    ['thai curry', 'thai green curry', 'green curry', 'red curry'],
  ],
  [
    { mixedVegetables: 150, onion: 35, tomato: 40, oil: 12 },
    'Vegetable curry',
    PORTIONS,
    ['veg curry', 'sabzi', 'sabji'],
  ],
  [
    { rawPigeonPeas: 50, onion: 20, tomato: 20, ghee: 8 },
    'Dal',
    PORTIONS,
    ['daal', 'dhal', 'dal tadka', 'dal fry', 'toor dal', 'moong dal', 'lentil curry'],
  ],
  [{ rawBlackGram: 48, tomato: 40, cream: 20, butter: 12 }, 'Dal makhani', PORTIONS],
  [{ rawPigeonPeas: 25, mixedVegetables: 50, tomato: 25, oil: 5 }, 'Sambar', PORTIONS, ['sambhar']],
  [{ kidneyBeans: 130, onion: 35, tomato: 45, oil: 10 }, 'Rajma', PORTIONS],
  [
    { chickpeas: 130, onion: 35, tomato: 45, oil: 10 },
    'Chana masala',
    PORTIONS,
    ['chole', 'chickpea curry'],
  ],
  [
    { spinach: 120, freshCheese: 70, onion: 25, oil: 10 },
    'Palak paneer',
    PORTIONS,
    ['saag paneer'],
  ],
  [
    { freshCheese: 85, tomato: 80, cream: 25, butter: 12, cashews: 8 },
    'Paneer butter masala',
    PORTIONS,
    ['paneer curry', 'shahi paneer'],
  ],
  [{ potato: 100, cauliflower: 110, onion: 25, oil: 14 }, 'Aloo gobi', PORTIONS],
  [{ okra: 180, onion: 40, tomato: 30, oil: 16 }, 'Bhindi masala', PORTIONS, ['bhindi']],
  [{ freshCheese: 65, peas: 70, tomato: 55, onion: 30, oil: 10 }, 'Matar paneer', PORTIONS],
  [
    { bun: 80, potato: 110, mixedVegetables: 60, tomato: 55, butter: 22 },
    'Pav bhaji',
    { plate: 330 },
  ],
];
