import { MealAnalysis } from '../../components/food/analysis/MealAnalysis';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';
import { useFindMealQuery } from '../../store/endpoints/mealEndpoints';

export function AnalyseMealScreen({ route }: ScreenProps<'AnalyseMeal'>) {
  const { mealId, isNewPhoto = false } = route.params;
  const mealQuery = useFindMealQuery(mealId);

  return mealQuery.data ? (
    <MealAnalysis meal={mealQuery.data} isNewPhoto={isNewPhoto} />
  ) : (
    <Screen header={<ScreenHeader exit={isNewPhoto ? 'close' : 'back'} />}>
      <QueryFallback query={mealQuery} />
    </Screen>
  );
}
