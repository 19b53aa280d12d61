import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import type { LocalDate } from '../../../domain/dates';
import type { Meal, MealItem } from '../../../domain/meals';
import { getItemKey } from '../../../domain/recentItems';
import { useDependencies } from '../../../hooks/useDependencies';
import {
  useAppendMealItemsMutation,
  useFindMealQuery,
  useRemoveMealItemMutation,
} from '../../../store/endpoints/mealEndpoints';

/** The meal of one visit to Add meal. Each change is stored at once, so there is no Save. */
export function useQuickMeal(date: LocalDate) {
  const { haptics } = useDependencies();
  const [mealId] = useState(() => createUuid());
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const items = useFindMealQuery(mealId).data?.items ?? [];
  const [appendMealItems] = useAppendMealItemsMutation();
  const [removeMealItem] = useRemoveMealItemMutation();

  /** Resolves with the stored meal, or with undefined if the write failed. */
  async function addItems(addedItems: MealItem[]): Promise<Meal | undefined> {
    haptics.playFeedback('selection');
    const { data: meal, error } = await appendMealItems({ mealId, date, items: addedItems });
    setHasWriteFailed(error !== undefined);
    return meal;
  }

  async function removeItem(item: MealItem) {
    const { error } = await removeMealItem({ mealId, item });
    setHasWriteFailed(error !== undefined);
  }

  function hasItem(item: MealItem): boolean {
    return items.map(getItemKey).includes(getItemKey(item));
  }

  return { mealId, items, hasWriteFailed, addItems, removeItem, hasItem };
}
