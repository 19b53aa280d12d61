import type { Variant } from './combineRecipes';

/** The choices that a menu offers for a curry, a rice dish or a noodle dish. */
export const MAIN_INGREDIENTS: Variant[] = [
  [{ chicken: 90 }, 'Chicken'],
  [{ lamb: 90 }, 'Lamb', ['mutton', 'goat']],
  [{ steak: 90 }, 'Beef'],
  [{ pork: 80 }, 'Pork'],
  [{ shrimp: 90 }, 'Prawn', ['king prawn', 'seafood']],
  [{ cod: 100 }, 'Fish'],
  [{ egg: 90 }, 'Egg'],
  [{ freshCheese: 80 }, 'Paneer'],
  [{ tofu: 90 }, 'Tofu'],
  [{ mushrooms: 90 }, 'Mushroom'],
  [{ mixedVegetables: 110 }, 'Vegetable', ['vegetarian']],
];
