import { listLatestMeals } from '../../db/meals';
import type { LocalDate } from '../../domain/dates';
import type { MealItem } from '../../domain/meals';
import { listFrequentItems, listRecentItems } from '../../domain/recentItems';
import { i18n } from '../../i18n';
import type { Dependencies } from '../../platform/dependencies';

const SCANNED_MEAL_COUNT = 100;
const MAX_FREQUENT_ITEM_COUNT = 10;

/** Returns the foods to log again. `excludedMealId` is the meal that the user is adding them to. */
export async function getItemSuggestions(
  { database }: Dependencies,
  { today, excludedMealId }: { today: LocalDate; excludedMealId?: string },
): Promise<{ recentItems: MealItem[]; frequentItems: MealItem[] }> {
  const defaultName = i18n.t('food.defaultItemName');
  const meals = (await listLatestMeals(database, SCANNED_MEAL_COUNT))
    .filter(meal => meal.id !== excludedMealId)
    .map(meal => ({ ...meal, items: meal.items.filter(item => item.name !== defaultName) }));
  return {
    recentItems: listRecentItems(meals),
    frequentItems: listFrequentItems(meals, today).slice(0, MAX_FREQUENT_ITEM_COUNT),
  };
}
