import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatKcal, formatWeight } from '../../i18n/formatNumbers';
import { useProfile } from '../../store/hooks';
import { spacing } from '../../theme';
import { TextLink } from '../TextLink';
import { NumberFieldRow } from './NumberFieldRow';
import type { KcalField } from './useKcalField';

interface Props {
  field: KcalField;
}

export function KcalRow({ field }: Props) {
  const { t } = useTranslation();
  const { weightUnit } = useProfile();
  const { formulaKcal, isCustom, weight } = field;

  function describeValue(): string {
    if (isCustom) {
      return t('activity.form.kcalCustom');
    }
    if (weight === undefined) {
      return '';
    }
    return t(weight.isEstimated ? 'activity.form.kcalEstimated' : 'activity.form.kcalFromWeight', {
      weight: formatWeight(weight.kg, weightUnit),
    });
  }

  return (
    <NumberFieldRow label={t('activity.form.calories')} detail={describeValue()} field={field}>
      {isCustom && formulaKcal !== null && (
        <View style={styles.reset}>
          <TextLink
            label={t('activity.form.resetKcal', { kcal: formatKcal(formulaKcal) })}
            onPress={field.resetToFormula}
          />
        </View>
      )}
    </NumberFieldRow>
  );
}

const styles = StyleSheet.create({
  reset: { alignSelf: 'flex-end', marginTop: -spacing.betweenCards },
});
