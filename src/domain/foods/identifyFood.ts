import type { Food } from './food';
import type { FoodIndex } from './loadFoodIndex';
import { isExactMatch } from './matchName';
import { LIKELY_TYPO_COST } from './Vocabulary';

/** Cooking methods that add no fat. */
const PREPARATION_WORD = /\b(baked|boiled|cooked|grilled|plain|poached|roast(ed)?|steamed)\b/i;

/**
 * Returns the food that `text` names. It is stricter than `findFoods`, because a food in a typed
 * list is added without the user picking it from results.
 */
export function identifyFood(index: FoodIndex, text: string): Food | undefined {
  return (
    identifyCommonFood(index, text) ??
    identifyUsdaFood(index, text) ??
    identifyCommonFood(index, text.replace(PREPARATION_WORD, ''))
  );
}

/** Returns the common food whose whole name or synonym is `text`, with one likely typo at most. */
export function identifyCommonFood(index: FoodIndex, text: string): Food | undefined {
  const matches = index.commonNames.findMatches(index.vocabulary.buildQuery(text));
  return matches.find(match => match.unmatchedWordCount === 0 && match.cost <= LIKELY_TYPO_COST)
    ?.name.food;
}

export function hasPreparationWord(text: string): boolean {
  return PREPARATION_WORD.test(text);
}

function identifyUsdaFood(index: FoodIndex, text: string): Food | undefined {
  const matches = index.usdaDescriptions.findMatches(index.vocabulary.buildQuery(text));
  return matches.find(isExactMatch)?.name.food;
}
