import type { Ingredient } from './ingredients';

/** The grams of each ingredient in the natural portion. Water may be omitted. */
export type Recipe = Partial<Record<Ingredient, number>>;

/**
 * `source` is an NDB number, or a recipe for a food that the USDA table lacks. The first unit of
 * `gramsByUnit` is the food's natural portion.
 */
export type CommonFoodRow = [
  source: string | Recipe,
  name: string,
  gramsByUnit: Record<string, number>,
  synonyms?: string[],
];
