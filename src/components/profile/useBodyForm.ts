import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toStartOfDay } from '../../domain/dates';
import { getBirthYearLimits, HEIGHT_LIMITS } from '../../domain/profile';
import {
  convertToCm,
  convertToFeetAndInches,
  INCHES_PER_FOOT,
  type LengthUnit,
} from '../../domain/units';
import { useNumberField } from '../../hooks/useNumberField';
import { useProfile, useToday } from '../../store/hooks';

export type BodyForm = ReturnType<typeof useBodyForm>;

/** The state of the height, sex and birth year fields, which onboarding and Profile share. */
export function useBodyForm(lengthUnit: LengthUnit) {
  const { t } = useTranslation();
  const profile = useProfile();
  const currentYear = toStartOfDay(useToday()).getFullYear();
  const imperialHeight =
    profile.heightCm === null
      ? null
      : convertToFeetAndInches(profile.heightCm, HEIGHT_LIMITS.inches.decimalCount);

  const [sex, setSex] = useState(profile.sex);
  const birthYear = useNumberField({
    defaultValue: profile.birthYear,
    limits: getBirthYearLimits(currentYear),
    isOptional: true,
  });
  const centimetres = useNumberField({
    defaultValue: profile.heightCm,
    limits: HEIGHT_LIMITS.cm,
    unit: t('units.cm'),
    isOptional: true,
  });
  const inches = useNumberField({
    defaultValue: imperialHeight?.inches ?? null,
    limits: HEIGHT_LIMITS.inches,
    unit: t('units.in'),
    isOptional: true,
  });
  const feet = useNumberField({
    defaultValue: imperialHeight?.feet ?? null,
    limits: HEIGHT_LIMITS.feet,
    unit: t('units.ft'),
    isOptional: inches.value === null,
  });

  const heightFields = lengthUnit === 'cm' ? [centimetres] : [feet, inches];
  const numberFields = [...heightFields, birthYear];

  function getHeightCm(): number | null {
    if (!heightFields.some(field => field.isEdited)) {
      return profile.heightCm;
    }
    if (lengthUnit === 'cm') {
      return centimetres.value;
    }
    return feet.value === null
      ? null
      : convertToCm(feet.value * INCHES_PER_FOOT + (inches.value ?? 0), 'in');
  }

  return {
    lengthUnit,
    fields: { birthYear, centimetres, feet, inches },
    numberFields,
    setSex,
    isEdited: sex !== profile.sex || numberFields.some(field => field.isEdited),
    values: { heightCm: getHeightCm(), sex, birthYear: birthYear.value },
  };
}
