import { MealForm } from '../../components/food/review/MealForm';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { createEmptyMeal } from '../../domain/meals';
import { useDependencies } from '../../hooks/useDependencies';
import type { ScreenProps } from '../../navigation/routes';
import { useFindMealQuery } from '../../store/endpoints/mealEndpoints';
import { useToday } from '../../store/hooks';

export function ReviewMealScreen({ route }: ScreenProps<'ReviewMeal'>) {
  const { clock } = useDependencies();
  const today = useToday();
  const { mealId, date = today, addedItems = [], isNewPhoto = false } = route.params;
  const mealQuery = useFindMealQuery(mealId);

  if (mealQuery.data === undefined) {
    return (
      <Screen header={<ScreenHeader />}>
        <QueryFallback query={mealQuery} />
      </Screen>
    );
  }
  return (
    <MealForm
      initialMeal={mealQuery.data ?? createEmptyMeal(mealId, date, clock.getNowMs())}
      addedItems={addedItems}
      isNewPhoto={isNewPhoto}
    />
  );
}
