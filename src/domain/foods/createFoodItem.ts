import { type CandidateItem, EMPTY_ITEM } from '../meals';
import type { Food, FoodAmount } from './food';
import { type Portion, resolveGenericPortion, resolvePortion } from './resolvePortion';

const REFERENCE_GRAMS = 100;

/**
 * Returns `amount` of `food`, by default its natural portion. The item has no kcal if the food
 * has no weight for the unit, as with "1 slice" of rice.
 */
export function createFoodItem(food: Food, amount: FoodAmount | null = null): CandidateItem {
  const portion = resolvePortion(food, amount ?? getNaturalAmount(food));
  const item = createItemWithoutNutrients(food.name, portion);
  if (portion.grams === null) {
    return item;
  }
  const scale = portion.grams / REFERENCE_GRAMS;
  return {
    ...item,
    kcal: Math.round(food.per100g.kcal * scale),
    proteinG: roundToTenth(food.per100g.proteinG * scale),
    carbsG: roundToTenth(food.per100g.carbsG * scale),
    fatG: roundToTenth(food.per100g.fatG * scale),
  };
}

export function createUnmatchedItem(name: string, amount: FoodAmount | null): CandidateItem {
  const portion = amount ? resolveGenericPortion(amount) : { grams: null, portionLabel: null };
  return createItemWithoutNutrients(name.charAt(0).toUpperCase() + name.slice(1), portion);
}

function getNaturalAmount(food: Food): FoodAmount {
  const [unit] = Object.keys(food.gramsByUnit);
  return unit ? { quantity: 1, unit } : { quantity: REFERENCE_GRAMS, unit: 'g' };
}

function createItemWithoutNutrients(name: string, { grams, portionLabel }: Portion): CandidateItem {
  return {
    ...EMPTY_ITEM,
    name,
    grams: grams === null ? null : roundToTenth(grams),
    portionLabel,
  };
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}
