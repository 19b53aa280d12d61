import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateWorkoutKcal, type Workout, WORKOUT_KCAL_LIMITS } from '../../domain/workouts';
import { useNumberField } from '../../hooks/useNumberField';
import { useGetFormulaWeightQuery } from '../../store/endpoints/workoutEndpoints';

export type KcalField = ReturnType<typeof useKcalField>;

/** Follows the formula until the user types a value, in this edit or in an earlier one. */
export function useKcalField(
  workout: Pick<Workout, 'type' | 'durationMin' | 'date'>,
  initialCustomKcal: number | null,
) {
  const { t } = useTranslation();
  const [storedCustomKcal, setStoredCustomKcal] = useState(initialCustomKcal);
  const { data: weight } = useGetFormulaWeightQuery(workout.date);
  const formulaKcal = weight ? calculateWorkoutKcal(workout, weight.kg) : null;
  const field = useNumberField({
    defaultValue: storedCustomKcal ?? formulaKcal,
    limits: WORKOUT_KCAL_LIMITS,
    unit: t('units.kcal'),
  });

  return {
    ...field,
    weight,
    formulaKcal,
    isCustom: (field.isEdited || storedCustomKcal !== null) && field.value !== formulaKcal,
    resetToFormula() {
      setStoredCustomKcal(null);
      field.resetText();
    },
  };
}
