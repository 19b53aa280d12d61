import { DISH_NOUN } from './foodWords';
import { identifyCommonFood, identifyFood } from './identifyFood';
import type { FoodIndex } from './loadFoodIndex';
import type { FoodPart } from './parseFoodPart';

/** Two names make one dish, as in "apple tart", unless the second is served beside the first. */
const SIDE_DISH = /^(rice|chawal|rotis?|chapatis?|sambar|toast)$/i;
const MAX_WORD_COUNT = 8;

/** Splits a name such as "chicken rice broccoli" if it consists of common foods only. */
export function splitAdjacentFoods(index: FoodIndex, part: FoodPart): FoodPart[] {
  const words = part.name.split(' ');
  const isOneItem =
    part.kcal !== null ||
    words.length > MAX_WORD_COUNT ||
    DISH_NOUN.test(part.name) ||
    identifyFood(index, part.name) !== undefined;
  const names = isOneItem ? [] : (findCommonNames(index, words) ?? []);
  if (names.length <= 2 && !SIDE_DISH.test(names[1] ?? '')) {
    return [part];
  }
  return names.map((name, nameIndex) => ({
    name,
    amount: nameIndex === 0 ? part.amount : null,
    kcal: null,
  }));
}

/** Takes the longest name first. Returns null if a word belongs to no name. */
function findCommonNames(index: FoodIndex, words: string[]): string[] | null {
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    const name = words.slice(0, wordCount).join(' ');
    if (identifyCommonFood(index, name)) {
      const otherNames = findCommonNames(index, words.slice(wordCount));
      return otherNames && [name, ...otherNames];
    }
  }
  return words.length === 0 ? [] : null;
}
