import { useTranslation } from 'react-i18next';
import { convertFromKg, convertToKg } from '../../domain/units';
import { stepWeightValue, WEIGHT_LIMITS } from '../../domain/weight';
import { type NumberFieldState, useNumberField } from '../../hooks/useNumberField';
import { useProfile } from '../../store/hooks';

export interface WeightFieldState extends NumberFieldState {
  /** Null when the field is empty or invalid. */
  kg: number | null;
  /** `step` is in the user's unit, and negative to decrease. */
  applyStep: (step: number) => void;
}

/** A weight that is entered in the user's unit and read in kilograms. */
export function useWeightField(defaultKg: number | null): WeightFieldState {
  const { t } = useTranslation();
  const { weightUnit } = useProfile();
  const limits = WEIGHT_LIMITS[weightUnit];
  const field = useNumberField({
    defaultValue: defaultKg === null ? null : convertFromKg(defaultKg, weightUnit),
    limits,
    unit: t(`units.${weightUnit}`),
  });
  const typedKg = field.value === null ? null : convertToKg(field.value, weightUnit);

  return {
    ...field,
    text: field.isEdited ? field.text : (field.value?.toFixed(limits.decimalCount) ?? ''),
    kg: field.isEdited ? typedKg : defaultKg,
    applyStep: step =>
      field.setText(stepWeightValue(field.value, step, weightUnit).toFixed(limits.decimalCount)),
  };
}
