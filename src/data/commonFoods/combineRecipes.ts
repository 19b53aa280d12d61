import { sumBy } from '../../utils/math';
import type { CommonFoodRow, Recipe } from './commonFoodRow';
import type { Ingredient } from './ingredients';

/** What a dish can be made with, such as a meat, a filling or a kind of milk. */
export type Variant = [recipe: Recipe, name: string, synonyms?: string[]];

/** The recipe and the natural portion of a dish exclude the variant. */
type Dish = [
  recipe: Recipe,
  name: string,
  gramsByUnit: Record<string, number>,
  firstVariantSynonyms?: string[],
];

/** Returns each dish in each variant: "Chicken korma", "Lamb korma", "Chicken madras". */
export function combineRecipes(variants: Variant[], dishes: Dish[]): CommonFoodRow[] {
  return dishes.flatMap(([dishRecipe, dishName, gramsByUnit, firstVariantSynonyms = []]) =>
    variants.map(([recipe, name, synonyms = []], index): CommonFoodRow => [
      addRecipes(dishRecipe, recipe),
      `${name} ${dishName}`,
      addToNaturalPortion(gramsByUnit, recipe),
      [
        ...synonyms.map(synonym => `${synonym} ${dishName}`),
        ...(index === 0 ? firstVariantSynonyms : []),
      ],
    ]),
  );
}

/** Removes each recipe whose name is also that of a USDA food in `rows`. */
export function preferUsdaFoods(rows: CommonFoodRow[]): CommonFoodRow[] {
  const isUsdaFood = ([source]: CommonFoodRow) => typeof source === 'string';
  const usdaNames = new Set(rows.filter(isUsdaFood).map(([, name]) => name));
  return rows.filter(row => isUsdaFood(row) || !usdaNames.has(row[1]));
}

function addRecipes(first: Recipe, second: Recipe): Recipe {
  const total = { ...first };
  for (const [ingredient, grams] of Object.entries(second) as [Ingredient, number][]) {
    total[ingredient] = (total[ingredient] ?? 0) + grams;
  }
  return total;
}

function addToNaturalPortion(gramsByUnit: Record<string, number>, recipe: Recipe) {
  const addedGrams = sumBy(Object.values(recipe), grams => grams);
  return Object.fromEntries(
    Object.entries(gramsByUnit).map(([unit, grams], index) => [
      unit,
      index === 0 ? grams + addedGrams : grams,
    ]),
  );
}
