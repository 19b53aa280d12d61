import { type LocalDate, shiftDate } from './dates';
import { splitWords } from './foods/splitWords';
import type { Meal, MealItem } from './meals';

const FREQUENCY_DAY_COUNT = 14;

export function getItemKey(item: MealItem): string {
  return item.name.toLowerCase();
}

/** Returns each food once, with its last portion. `meals` and the result are newest first. */
export function listRecentItems(meals: Meal[]): MealItem[] {
  const itemsByKey = new Map<string, MealItem>();
  for (const item of meals.flatMap(meal => meal.items)) {
    if (!itemsByKey.has(getItemKey(item))) {
      itemsByKey.set(getItemKey(item), item);
    }
  }
  return [...itemsByKey.values()];
}

/**
 * Returns the recent items, most used first. Uses on `today` are not counted, so that logging an
 * item does not reorder the list that the user is tapping.
 */
export function listFrequentItems(meals: Meal[], today: LocalDate): MealItem[] {
  const startDate = shiftDate(today, -FREQUENCY_DAY_COUNT);
  const countedMeals = meals.filter(meal => meal.date >= startDate && meal.date < today);
  const useCountsByKey = new Map<string, number>();
  const getUseCount = (item: MealItem) => useCountsByKey.get(getItemKey(item)) ?? 0;
  for (const item of countedMeals.flatMap(meal => meal.items)) {
    useCountsByKey.set(getItemKey(item), getUseCount(item) + 1);
  }
  return listRecentItems(meals).sort(
    (first, second) =>
      getUseCount(second) - getUseCount(first) || (first.name < second.name ? -1 : 1),
  );
}

/** Returns the items whose name has a word that starts with each word of `query`. */
export function filterItemsByName(items: MealItem[], query: string): MealItem[] {
  const prefixes = splitWords(query);
  // `splitWords` finds no words in other scripts than Latin.
  if (prefixes.length === 0) {
    return items.filter(item => getItemKey(item).includes(query.toLowerCase()));
  }
  return items.filter(item => {
    const words = splitWords(item.name);
    return prefixes.every(prefix => words.some(word => word.startsWith(prefix)));
  });
}
