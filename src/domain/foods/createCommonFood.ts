import type { CommonFoodRow, Recipe } from '../../data/commonFoods/commonFoodRow';
import { type Ingredient, NDB_NUMBERS_BY_INGREDIENT } from '../../data/commonFoods/ingredients';
import { sumBy } from '../../utils/math';
import type { Food } from './food';

type FoodsByNdbNumber = Map<string, Food>;

export function createCommonFood(
  [source, name, gramsByUnit]: CommonFoodRow,
  usdaFoods: FoodsByNdbNumber,
): Food {
  if (typeof source !== 'string') {
    const [portionGrams = 0] = Object.values(gramsByUnit);
    const per100g = calculateRecipeNutrients(source, portionGrams, usdaFoods);
    return { id: `recipe:${name}`, name, isRecipe: true, per100g, gramsByUnit };
  }
  const usdaFood = getUsdaFood(usdaFoods, source);
  const usdaUnits = Object.entries(usdaFood.gramsByUnit).filter(([unit]) => !(unit in gramsByUnit));
  return { ...usdaFood, name, gramsByUnit: { ...gramsByUnit, ...Object.fromEntries(usdaUnits) } };
}

function calculateRecipeNutrients(
  recipe: Recipe,
  portionGrams: number,
  usdaFoods: FoodsByNdbNumber,
): Food['per100g'] {
  const ingredients = Object.entries(recipe).map(([ingredient, grams]) => ({
    per100g: getUsdaFood(usdaFoods, NDB_NUMBERS_BY_INGREDIENT[ingredient as Ingredient]).per100g,
    massFraction: grams / portionGrams,
  }));
  const sumNutrient = (nutrient: keyof Food['per100g']) =>
    sumBy(ingredients, ({ per100g, massFraction }) => per100g[nutrient] * massFraction);
  return {
    kcal: sumNutrient('kcal'),
    proteinG: sumNutrient('proteinG'),
    carbsG: sumNutrient('carbsG'),
    fatG: sumNutrient('fatG'),
  };
}

function getUsdaFood(usdaFoods: FoodsByNdbNumber, ndbNumber: string): Food {
  const food = usdaFoods.get(ndbNumber);
  if (!food) {
    throw new Error(`ndbNumber must be in the food table, got ${ndbNumber}`);
  }
  return food;
}
