import type { COMMON_FOODS_BY_CATEGORY } from '../../data/commonFoods';

export type FoodCategory = keyof typeof COMMON_FOODS_BY_CATEGORY;

export interface Food {
  /** The USDA NDB number, or `recipe:<name>`. */
  id: string;
  name: string;
  /** Whether the nutrients are calculated from typical amounts of USDA ingredients. */
  isRecipe: boolean;
  per100g: { kcal: number; proteinG: number; carbsG: number; fatG: number };
  /** Grams of one household unit, such as `slice`. The first unit is the natural portion. */
  gramsByUnit: Record<string, number>;
}

export interface FoodAmount {
  quantity: number;
  /** A canonical unit such as `g`, `cup` or `slice`. Null for a count, as in "2 eggs". */
  unit: string | null;
}
