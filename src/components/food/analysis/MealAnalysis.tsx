import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Meal } from '../../../domain/meals';
import type { ScreenProps } from '../../../navigation/routes';
import { Button } from '../../Button';
import { Screen } from '../../Screen';
import { ScreenHeader } from '../../ScreenHeader';
import { DeleteMealButton } from '../DeleteMealButton';
import { useAnalysisState } from '../useAnalysisState';
import { useMealUndo } from '../useMealUndo';
import { AnalysisActions } from './AnalysisActions';
import { AnalysisStatus } from './AnalysisStatus';

interface Props {
  meal: Meal;
  isNewPhoto: boolean;
}

/** Follows `meal` through the queue in `mealListeners`, and opens Review once it has items. */
export function MealAnalysis({ meal, isNewPhoto }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'AnalyseMeal'>['navigation']>();
  const isFocused = useIsFocused();
  const { deleteMealWithUndo } = useMealUndo();
  const state = useAnalysisState(meal) ?? 'analysing';
  const isAnalysing = state === 'analysing';
  const isComplete = meal.status === 'complete';

  usePreventRemove(isNewPhoto && isAnalysing && !isComplete, async ({ data }) => {
    await deleteMealWithUndo(meal.id);
    navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (isComplete && isFocused) {
      navigation.replace('ReviewMeal', { mealId: meal.id, isNewPhoto });
    }
  }, [isComplete, isFocused, isNewPhoto, meal.id, navigation]);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(isAnalysing ? 'food.analysis.title' : 'food.analysis.photoTitle')}
          exit={isNewPhoto ? 'close' : 'back'}
          action={
            !isAnalysing && <DeleteMealButton mealId={meal.id} onDeleted={navigation.goBack} />
          }
        />
      }
      footer={
        isAnalysing ? (
          isNewPhoto && (
            <Button label={t('common.cancel')} variant="secondary" onPress={navigation.goBack} />
          )
        ) : (
          <AnalysisActions mealId={meal.id} state={state} />
        )
      }
    >
      <AnalysisStatus photoPath={meal.photoPath} state={state} />
    </Screen>
  );
}
