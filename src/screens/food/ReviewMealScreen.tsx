import { useCallback, useEffect, useState } from 'react';
import { MealForm } from '../../components/food/review/MealForm';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { createEmptyMeal, type Meal } from '../../domain/meals';
import { useDependencies } from '../../hooks/useDependencies';
import type { ScreenProps } from '../../navigation/routes';
import { useLazyFindMealQuery } from '../../store/endpoints/mealEndpoints';
import { useToday } from '../../store/hooks';

export function ReviewMealScreen({ route }: ScreenProps<'ReviewMeal'>) {
  const { clock } = useDependencies();
  const today = useToday();
  const { mealId, date = today, addedItems = [], isNewPhoto = false } = route.params;
  const [findMeal, { isError }] = useLazyFindMealQuery();
  const [storedMeal, setStoredMeal] = useState<Meal | null>();

  // Save replaces the whole meal, so the form must not start from a cached copy.
  const loadMeal = useCallback(
    async () => setStoredMeal((await findMeal(mealId)).data),
    [findMeal, mealId],
  );

  useEffect(() => {
    loadMeal();
  }, [loadMeal]);

  if (storedMeal === undefined) {
    return (
      <Screen header={<ScreenHeader />}>
        <QueryFallback query={{ isError, refetch: loadMeal }} />
      </Screen>
    );
  }
  return (
    <MealForm
      initialMeal={storedMeal ?? createEmptyMeal(mealId, date, clock.getNowMs())}
      addedItems={addedItems}
      isNewPhoto={isNewPhoto}
    />
  );
}
