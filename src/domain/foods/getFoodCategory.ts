import { COMMON_FOODS_BY_CATEGORY } from '../../data/commonFoods';
import type { FoodCategory } from './food';
import { listInflections } from './inflections';
import { splitWords } from './splitWords';

const MAX_PHRASE_WORD_COUNT = 3;
const CLAUSE_SEPARATOR = /[,(]| (?:with|in|on) /i;

let categoriesByName: Map<string, FoodCategory> | undefined;

/**
 * Returns the category of the main food in `itemName`, or null if it names no common food.
 * It does not load the USDA table.
 */
export function getFoodCategory(itemName: string): FoodCategory | null {
  categoriesByName ??= buildCategoriesByName();
  for (const phrase of itemName
    .split(CLAUSE_SEPARATOR)
    .flatMap(listPhrases)
    .flatMap(listInflections)) {
    const category = categoriesByName.get(phrase);
    if (category) {
      return category;
    }
  }
  return null;
}

/** Lists the last and longest phrases first: "carrot cake" is a cake, "ice cream" is not cream. */
function listPhrases(clause: string): string[] {
  const words = splitWords(clause);
  const phrases: string[] = [];
  for (let end = words.length; end > 0; end--) {
    for (let start = Math.max(0, end - MAX_PHRASE_WORD_COUNT); start < end; start++) {
      phrases.push(words.slice(start, end).join(' '));
    }
  }
  return phrases;
}

function buildCategoriesByName(): Map<string, FoodCategory> {
  const categories = Object.keys(COMMON_FOODS_BY_CATEGORY) as FoodCategory[];
  return new Map(
    categories.flatMap(category =>
      COMMON_FOODS_BY_CATEGORY[category]
        .flatMap(([, name, , synonyms = []]) => [name, ...synonyms])
        .map(name => [splitWords(name).join(' '), category] as const),
    ),
  );
}
