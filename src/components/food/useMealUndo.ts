import { useTranslation } from 'react-i18next';
import { calculateMealKcal, type Meal } from '../../domain/meals';
import { useToast } from '../../hooks/useToast';
import { formatItemNames } from '../../i18n/formatMeals';
import { formatKcal } from '../../i18n/formatNumbers';
import type { MealWithPhoto } from '../../services/meals/mealPhotos';
import { mealApi } from '../../store/endpoints/mealEndpoints';
import { useAppDispatch } from '../../store/hooks';

const { deleteMealWithPhoto, restoreMeal } = mealApi.endpoints;

/** The actions that offer Undo. A toast outlives its screen, so they use no mutation hook. */
export function useMealUndo() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  /** Resolves with null if nothing was deleted. */
  async function deleteMeal(mealId: string): Promise<MealWithPhoto | null> {
    const { data, error } = await dispatch(deleteMealWithPhoto.initiate(mealId, { track: false }));
    if (error) {
      showToast({ message: t('food.deleteFailed') });
    }
    return data ?? null;
  }

  async function undoDeletion(deletedMeal: MealWithPhoto) {
    const { error } = await dispatch(restoreMeal.initiate(deletedMeal, { track: false }));
    if (error) {
      showToast({
        message: t('food.restoreFailed'),
        action: { label: t('common.retry'), onPress: () => undoDeletion(deletedMeal) },
      });
    }
  }

  /** Resolves with whether the meal was deleted. */
  async function deleteMealWithUndo(mealId: string): Promise<boolean> {
    const deletedMeal = await deleteMeal(mealId);
    if (deletedMeal) {
      showToast({
        message: t('food.deleted'),
        action: { label: t('common.undo'), onPress: () => undoDeletion(deletedMeal) },
      });
    }
    return deletedMeal !== null;
  }

  function showLoggedToast({ id, items }: Meal) {
    showToast({
      message: t('food.logged', {
        name:
          items.length === 1
            ? formatItemNames(items)
            : t('food.itemCount', { count: items.length }),
        kcal: formatKcal(calculateMealKcal(items)),
      }),
      action: { label: t('common.undo'), onPress: () => deleteMeal(id) },
    });
  }

  return { deleteMealWithUndo, showLoggedToast };
}
