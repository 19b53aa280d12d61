import { deleteMealRow, findMeal, upsertMeals } from '../../db/meals';
import type { LocalDate } from '../../domain/dates';
import { createEmptyMeal, type Meal, type MealItem } from '../../domain/meals';
import { getItemKey } from '../../domain/recentItems';
import type { Dependencies } from '../../platform/dependencies';

export function saveMeal({ database }: Dependencies, meal: Meal): Promise<void> {
  return database.runInTransaction(transaction => upsertMeals(transaction, [meal]));
}

/** Creates the meal on `date` if it does not exist. Returns the stored meal. */
export function appendMealItems(
  { clock, database }: Dependencies,
  { mealId, date, items }: { mealId: string; date: LocalDate; items: MealItem[] },
): Promise<Meal> {
  return database.runInTransaction(async transaction => {
    const meal =
      (await findMeal(transaction, mealId)) ?? createEmptyMeal(mealId, date, clock.getNowMs());
    const updatedMeal = { ...meal, items: [...meal.items, ...items] };
    await upsertMeals(transaction, [updatedMeal]);
    return updatedMeal;
  });
}

/** Reverses `appendMealItems` for one food, and deletes the meal if no item remains. */
export function removeMealItem(
  { database }: Dependencies,
  { mealId, item }: { mealId: string; item: MealItem },
): Promise<void> {
  return database.runInTransaction(async transaction => {
    const meal = await findMeal(transaction, mealId);
    if (meal === null) {
      return;
    }
    const removedIndex = meal.items.map(getItemKey).lastIndexOf(getItemKey(item));
    const items = meal.items.filter((_, index) => index !== removedIndex);
    if (items.length === 0) {
      await deleteMealRow(transaction, mealId);
    } else {
      await upsertMeals(transaction, [{ ...meal, items }]);
    }
  });
}
