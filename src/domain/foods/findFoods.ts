import type { Food } from './food';
import { hasPreparationWord, identifyFood } from './identifyFood';
import { type FoodIndex, loadFoodIndex } from './loadFoodIndex';
import { isExactMatch } from './matchName';
import type { WordMatches } from './Vocabulary';

const MAX_RESULT_COUNT = 25;

/** Returns the best matches for `text`, common foods first. The first call loads the table. */
export async function findFoods(text: string): Promise<Food[]> {
  const index = await loadFoodIndex();
  const foods = listClosestFoods(index, index.vocabulary.buildQuery(text));
  // "Cooked chicken" means chicken, although hundreds of USDA descriptions have both words.
  const preparedFood = hasPreparationWord(text) ? identifyFood(index, text) : undefined;
  const rankedFoods = preparedFood ? [...new Set([preparedFood, ...foods])] : foods;
  return rankedFoods.slice(0, MAX_RESULT_COUNT);
}

/** Whether some food has all the words of `text`. */
export function hasMatchingFood(index: FoodIndex, text: string): boolean {
  return listMatchingFoods(index, index.vocabulary.buildQuery(text)).length > 0;
}

/** Drops unknown words, then leading words, because an English food name ends in its noun. */
function listClosestFoods(index: FoodIndex, query: WordMatches[]): Food[] {
  const knownWords = query.filter(wordMatches => wordMatches.size > 0);
  const foods = listMatchingFoods(index, knownWords);
  return foods.length === 0 && knownWords.length > 1
    ? listClosestFoods(index, knownWords.slice(1))
    : foods;
}

/** Exact names come first, so that "cranberries" ranks the fruit above the common juice. */
function listMatchingFoods(index: FoodIndex, query: WordMatches[]): Food[] {
  const commonMatches = index.commonNames.findMatches(query);
  const usdaMatches =
    commonMatches.length < MAX_RESULT_COUNT ? index.usdaDescriptions.findMatches(query) : [];
  const matches = [...commonMatches, ...usdaMatches];
  return [...new Set([...matches.filter(isExactMatch), ...matches].map(match => match.name.food))];
}
