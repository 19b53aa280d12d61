import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { calculateMealKcal, type CandidateItem, type Meal } from '../../../domain/meals';
import { useToast } from '../../../hooks/useToast';
import { formatKcal } from '../../../i18n/formatNumbers';
import type { ScreenProps } from '../../../navigation/routes';
import { useSaveMealMutation } from '../../../store/endpoints/mealEndpoints';
import { Button } from '../../Button';
import { DateAndTimeRow } from '../../DateAndTimeRow';
import { DiscardGuard } from '../../DiscardGuard';
import { ListCard } from '../../ListCard';
import { Notice } from '../../Notice';
import { Screen } from '../../Screen';
import { ScreenHeader } from '../../ScreenHeader';
import { DeleteMealButton } from '../DeleteMealButton';
import { MealPhoto } from '../MealPhoto';
import { useMealUndo } from '../useMealUndo';
import { DayBalanceCard } from './DayBalanceCard';
import { ItemsCard } from './ItemsCard';
import { NutritionCard } from './NutritionCard';
import { useMealForm } from './useMealForm';

const PHOTO_HEIGHT_FRACTION = 0.195;

interface Props {
  initialMeal: Meal;
  addedItems: CandidateItem[];
  isNewPhoto: boolean;
}

export function MealForm({ initialMeal, addedItems, isNewPhoto }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'ReviewMeal'>['navigation']>();
  const { height } = useWindowDimensions();
  const showToast = useToast();
  const { deleteMealWithUndo } = useMealUndo();
  const [saveMeal, { isError }] = useSaveMealMutation();
  const isSavedRef = useRef(false);
  const form = useMealForm(initialMeal, addedItems);

  const { meal } = form;
  const isEditing = form.hasStoredItems && !isNewPhoto;
  const isPrefilled = isNewPhoto || addedItems.some(item => item.kcal !== null);
  const newMealTitleKey = isPrefilled ? 'food.review.title' : 'food.review.manualTitle';
  const errorMessage = form.error ?? (isError ? t('common.saveFailed') : null);

  function closeForm() {
    isSavedRef.current = true;
    navigation.popToTop();
  }

  async function submitForm() {
    if (isSavedRef.current || !form.validateForm()) {
      return;
    }
    const { error } = await saveMeal(meal);
    if (!error) {
      closeForm();
      showToast({ message: t('food.saved', { kcal: formatKcal(calculateMealKcal(meal.items)) }) });
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(isEditing ? 'food.review.editTitle' : newMealTitleKey)}
          action={isEditing && <DeleteMealButton mealId={meal.id} onDeleted={closeForm} />}
        />
      }
      footer={
        <>
          {errorMessage !== null && <Notice message={errorMessage} />}
          <Button label={t('food.review.save')} onPress={submitForm} />
        </>
      }
    >
      {meal.photoPath !== null && (
        <MealPhoto photoPath={meal.photoPath} style={{ height: height * PHOTO_HEIGHT_FRACTION }} />
      )}
      <NutritionCard meal={meal} isEditingMacros={form.areMacrosShown} />
      <ItemsCard form={form} />
      <ListCard>
        <DateAndTimeRow
          title={t('food.review.eatenAt')}
          date={meal.date}
          valueMs={meal.eatenAtMs}
          onChange={form.setPickedAtMs}
        />
      </ListCard>
      <DayBalanceCard meal={meal} />
      <DiscardGuard
        hasUnsavedChanges={isNewPhoto || form.hasUnsavedChanges}
        isSavedRef={isSavedRef}
        onDiscard={isNewPhoto ? () => deleteMealWithUndo(meal.id) : undefined}
      />
    </Screen>
  );
}
