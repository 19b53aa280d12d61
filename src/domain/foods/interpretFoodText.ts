import type { CandidateItem } from '../meals';
import { parseInteger } from '../numbers';
import { createFoodItem, createUnmatchedItem } from './createFoodItem';
import { findFoods, hasMatchingFood } from './findFoods';
import type { Food, FoodAmount } from './food';
import { identifyCommonFood, identifyFood } from './identifyFood';
import { type FoodIndex, loadFoodIndex } from './loadFoodIndex';
import { localizeFoodPart } from './localizeFoodPart';
import { parseFoodList } from './parseFoodList';
import type { FoodPart } from './parseFoodPart';
import { inferPluralAmount } from './resolvePortion';
import { splitAdjacentFoods } from './splitAdjacentFoods';

export type FoodTextResult =
  /** "450" or "450 kcal". The caller checks the range. */
  | { kind: 'kcal'; kcal: number }
  /** "chicken" or "150g chicken". `createFoodItem(food, amount)` gives the item of a result. */
  | {
      kind: 'search';
      query: string;
      amount: FoodAmount | null;
      foods: Food[];
      /** Whether `foods` only resemble the query, as apple pie does "eel pie". */
      isApproximate: boolean;
    }
  /** "2 eggs, 150 g rice" or "pizza 600 kcal". `estimatedItems` are the `items` made from a recipe. */
  | { kind: 'list'; items: CandidateItem[]; estimatedItems: CandidateItem[] };

/**
 * Works out what the text of the food field asks for. Empty text is a search without results.
 * `countryCode` decides what words such as "pint" and "chips" mean.
 */
export async function interpretFoodText(text: string, countryCode = 'US'): Promise<FoodTextResult> {
  const parts = parseFoodList(text);
  const [firstPart = { name: '', amount: null, kcal: null }, ...otherParts] = parts;

  const isKcalOnly = otherParts.length === 0 && firstPart.name === '';
  const kcal = parseInteger(text) ?? (isKcalOnly ? firstPart.kcal : null);
  if (kcal !== null) {
    return { kind: 'kcal', kcal: Math.round(kcal) };
  }

  const index = await loadFoodIndex();
  const hasListDetails =
    parts.some(part => part.kcal !== null) ||
    otherParts.some(part => part.amount !== null || firstPart.name === '');
  const names = parts.map(part => part.name);
  const foodParts = parts.flatMap(part => splitAdjacentFoods(index, part));
  if (hasListDetails || foodParts.length > parts.length || namesSeveralFoods(index, names, text)) {
    const entries = foodParts.map(part => createListEntry(index, part, countryCode));
    return {
      kind: 'list',
      items: entries.map(({ item }) => item),
      estimatedItems: entries.filter(({ isEstimate }) => isEstimate).map(({ item }) => item),
    };
  }
  const query = names.join(' ');
  const localPart = localizeFoodPart({ ...firstPart, name: query }, countryCode);
  const localFood = localPart.name === query ? undefined : identifyFood(index, localPart.name);
  const foods = await findFoods(query);
  return {
    kind: 'search',
    query,
    amount: localPart.amount,
    foods: localFood ? [...new Set([localFood, ...foods])] : foods,
    isApproximate: !hasMatchingFood(index, query) && !identifyFood(index, query),
  };
}

/** Tells "eggs and toast" from one food with a separator in it, such as "chicken, roasted". */
function namesSeveralFoods(index: FoodIndex, names: string[], text: string): boolean {
  const joinedName = names.join(' ');
  const isInvertedName = text.includes(',') && identifyCommonFood(index, joinedName) !== undefined;
  if (names.length < 2 || isInvertedName) {
    return false;
  }
  return (
    names.every(name => identifyCommonFood(index, name)) || !hasMatchingFood(index, joinedName)
  );
}

function createListEntry(
  index: FoodIndex,
  part: FoodPart,
  countryCode: string,
): { item: CandidateItem; isEstimate: boolean } {
  if (part.kcal !== null) {
    const item = { ...createUnmatchedItem(part.name, part.amount), kcal: Math.round(part.kcal) };
    return { item, isEstimate: false };
  }
  const { name, amount } = localizeFoodPart(part, countryCode);
  const food = identifyFood(index, name);
  const item = food
    ? createFoodItem(food, amount ?? inferPluralAmount(food, name))
    : createUnmatchedItem(name, amount);
  return { item, isEstimate: food?.isRecipe ?? false };
}
