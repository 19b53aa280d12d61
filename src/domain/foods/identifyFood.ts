import type { Food } from './food';
import { BRAND, DESCRIPTOR, FLAVOUR } from './foodWords';
import type { FoodIndex } from './loadFoodIndex';
import { isExactMatch } from './matchName';
import { LIKELY_TYPO_COST } from './Vocabulary';

/**
 * Returns the food that `text` names, if need be without its brand, flavour and descriptors. It is
 * stricter than `findFoods`, because a listed food is added without the user picking it.
 */
export function identifyFood(index: FoodIndex, text: string): Food | undefined {
  for (const name of listGeneralizedNames(text)) {
    const food = identifyCommonFood(index, name) ?? identifyUsdaFood(index, name);
    if (food) {
      return food;
    }
  }
  return undefined;
}

/** Returns the common food whose whole name or synonym is `text`, with one likely typo at most. */
export function identifyCommonFood(index: FoodIndex, text: string): Food | undefined {
  const matches = index.commonNames.findMatches(index.vocabulary.buildQuery(text));
  return matches.find(match => match.unmatchedWordCount === 0 && match.cost <= LIKELY_TYPO_COST)
    ?.name.food;
}

/** Returns `text`, then each distinct shorter form: "costa iced latte", "iced latte", "latte". */
export function listGeneralizedNames(text: string): string[] {
  const name = text.replace(/['’]/g, '');
  const unbrandedName = name.replace(BRAND, '');
  const unflavouredName = unbrandedName.replace(FLAVOUR, '');
  const plainName = unflavouredName.replace(DESCRIPTOR, '');
  return [
    ...new Set([
      name,
      unbrandedName,
      unflavouredName,
      plainName,
      plainName.replace(DESCRIPTOR, ''),
    ]),
  ];
}

function identifyUsdaFood(index: FoodIndex, text: string): Food | undefined {
  const matches = index.usdaNames.findMatches(index.vocabulary.buildQuery(text));
  return matches.find(isExactMatch)?.name.food;
}
