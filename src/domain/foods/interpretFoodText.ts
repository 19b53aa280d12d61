import type { CandidateItem } from '../meals';
import { parseInteger } from '../numbers';
import { createFoodItem, createUnmatchedItem } from './createFoodItem';
import { findFoods, hasMatchingFood } from './findFoods';
import type { Food, FoodAmount } from './food';
import { identifyCommonFood, identifyFood } from './identifyFood';
import { type FoodIndex, loadFoodIndex } from './loadFoodIndex';
import { parseFoodList } from './parseFoodList';
import type { FoodPart } from './parseFoodPart';

export type FoodTextResult =
  /** "450" or "450 kcal". The caller checks the range. */
  | { kind: 'kcal'; kcal: number }
  /** "chicken" or "150g chicken". `createFoodItem(food, amount)` gives the item of a result. */
  | {
      kind: 'search';
      query: string;
      amount: FoodAmount | null;
      foods: Food[];
      /** Whether `foods` only resemble the query, as apple pie does "pork pie". */
      isApproximate: boolean;
    }
  /** "2 eggs, 150 g rice" or "pizza 600 kcal". */
  | { kind: 'list'; items: CandidateItem[] };

/** Works out what the text of the food field asks for. Empty text is a search without results. */
export async function interpretFoodText(text: string): Promise<FoodTextResult> {
  const parts = parseFoodList(text);
  const [firstPart = { name: '', amount: null, kcal: null }, ...otherParts] = parts;

  const isKcalOnly = otherParts.length === 0 && firstPart.name === '';
  const kcal = parseInteger(text) ?? (isKcalOnly ? firstPart.kcal : null);
  if (kcal !== null) {
    return { kind: 'kcal', kcal: Math.round(kcal) };
  }

  const index = await loadFoodIndex();
  const hasListDetails =
    parts.some(part => part.kcal !== null) || otherParts.some(part => part.amount !== null);
  const names = parts.map(part => part.name);
  if (hasListDetails || namesSeveralFoods(index, names, text)) {
    return { kind: 'list', items: parts.map(part => resolvePart(index, part)) };
  }
  const query = names.join(' ');
  return {
    kind: 'search',
    query,
    amount: firstPart.amount,
    foods: await findFoods(query),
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

function resolvePart(index: FoodIndex, { name, amount, kcal }: FoodPart): CandidateItem {
  if (kcal !== null) {
    return { ...createUnmatchedItem(name, amount), kcal: Math.round(kcal) };
  }
  const food = identifyFood(index, name);
  return food ? createFoodItem(food, amount) : createUnmatchedItem(name, amount);
}
