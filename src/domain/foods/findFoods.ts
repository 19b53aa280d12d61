import type { Food } from './food';
import { BRAND } from './foodWords';
import { identifyFood, listGeneralizedNames } from './identifyFood';
import { type FoodIndex, loadFoodIndex } from './loadFoodIndex';
import { isExactMatch } from './matchName';
import { calculateTypoCost, EXACT_COST, LIKELY_TYPO_COST, type WordMatches } from './Vocabulary';

const MAX_RESULT_COUNT = 25;

/** Returns the best matches for `text`, common foods first. The first call loads the table. */
export async function findFoods(text: string): Promise<Food[]> {
  const index = await loadFoodIndex();
  const foods = listClosestFoods(index, index.vocabulary.buildQuery(text));
  const genericFood = prefersGenericFood(index, text) ? identifyFood(index, text) : undefined;
  const rankedFoods = genericFood ? [...new Set([genericFood, ...foods])] : foods;
  return rankedFoods.slice(0, MAX_RESULT_COUNT);
}

/**
 * Whether `text` is some food's name or a part of it. Scattered words do not count, as "steak bake"
 * in "Baked potato with steak soup". Only a whole common name may need a typo corrected, because
 * most unknown words are one edit from some indexed word.
 */
export function hasMatchingFood(index: FoodIndex, text: string): boolean {
  const query = index.vocabulary.buildQuery(text);
  const typoCost = calculateTypoCost(query);
  const commonMatches = index.commonNames.findMatches(query);
  if (typoCost !== EXACT_COST) {
    return (
      typoCost === LIKELY_TYPO_COST && commonMatches.some(match => match.unmatchedWordCount === 0)
    );
  }
  return (
    commonMatches.length > 0 ||
    index.usdaNames.findMatches(query).some(match => match.isPhrase || match.hasMainWord)
  );
}

/**
 * "Cooked chicken" means chicken, although hundreds of USDA names have both words. A brand is
 * ignored only if USDA lacks its product.
 */
function prefersGenericFood(index: FoodIndex, text: string): boolean {
  const [name = '', ...shorterNames] = listGeneralizedNames(text);
  return BRAND.test(name) ? !hasMatchingFood(index, text) : shorterNames.length > 0;
}

function listClosestFoods(index: FoodIndex, query: WordMatches[]): Food[] {
  const foods = listMatchingFoods(index, query, calculateTypoCost(query) > LIKELY_TYPO_COST);
  if (foods.length > 0) {
    return foods;
  }
  const knownWords = query.filter(
    wordMatches => wordMatches.size > 0 && calculateTypoCost([wordMatches]) <= LIKELY_TYPO_COST,
  );
  return listSimilarFoods(index, knownWords);
}

/** Drops leading words, because an English food name ends in its noun. */
function listSimilarFoods(index: FoodIndex, query: WordMatches[]): Food[] {
  const foods = listMatchingFoods(index, query, true);
  return foods.length === 0 && query.length > 1 ? listSimilarFoods(index, query.slice(1)) : foods;
}

/**
 * Exact names come first, so that "cranberries" ranks the fruit above the common juice. An
 * approximate query must cover a whole USDA name, because a part of one is rarely related.
 */
function listMatchingFoods(index: FoodIndex, query: WordMatches[], isApproximate: boolean): Food[] {
  const commonMatches = index.commonNames.findMatches(query);
  const usdaMatches =
    commonMatches.length < MAX_RESULT_COUNT ? index.usdaNames.findMatches(query) : [];
  const matches = [
    ...commonMatches,
    ...usdaMatches.filter(match => !isApproximate || match.qualifierCount === 0),
  ];
  // "Chick" is the start of the whole name "chicken", but only one word of "chick peas".
  const wholeNameMatches = commonMatches.filter(match => match.unmatchedWordCount === 0);
  // "Leeks" means the vegetable before it means "leek and potato soup".
  const leadingMatches = matches.filter(
    match => match.cost === EXACT_COST && match.leadingQualifierCount === 0,
  );
  const rankedMatches = [
    ...matches.filter(isExactMatch),
    ...wholeNameMatches,
    ...leadingMatches,
    ...matches,
  ];
  return [...new Set(rankedMatches.map(match => match.name.food))];
}
