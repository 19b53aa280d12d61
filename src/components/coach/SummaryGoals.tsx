import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CoachSummary } from '../../../contract/coach';
import { calculateWeightChange } from '../../domain/weight';
import { useFontScale } from '../../hooks/useFontScale';
import { formatKcal, formatNumber, formatWeight } from '../../i18n/formatNumbers';
import { formatSignedChange } from '../../i18n/formatWeightChange';
import { colors, radius, spacing } from '../../theme';
import { AppText } from '../AppText';

const MIN_FIELD_WIDTH = 76;

interface Props {
  summary: CoachSummary;
}

/** Every field of the summary apart from its days. */
export function SummaryGoals({ summary }: Props) {
  const { t } = useTranslation();
  const minWidth = MIN_FIELD_WIDTH * useFontScale();
  const { targetWeightKg, trendKgPerWeek, weightUnit } = summary;
  const noData = t('coach.summary.noData');
  const formatChange = (kg: number) =>
    t('units.quantity', {
      value: formatSignedChange(calculateWeightChange(0, kg, weightUnit)),
      unit: t(`units.${weightUnit}`),
    });
  const units = t('settings.units.summary', {
    weightUnit: t(`units.${weightUnit}`),
    distanceUnit: t(`units.${summary.distanceUnit}`),
  });

  const fields = [
    { name: 'stepGoal', value: formatNumber(summary.stepGoal) },
    { name: 'kcalTarget', value: formatKcal(summary.kcalTarget) },
    {
      name: 'targetWeight',
      value: targetWeightKg === null ? noData : formatWeight(targetWeightKg, weightUnit),
    },
    { name: 'weeklyTrend', value: trendKgPerWeek === null ? noData : formatChange(trendKgPerWeek) },
    { name: 'units', value: units },
    { name: 'isMinor', value: t(summary.isMinor ? 'coach.summary.yes' : 'coach.summary.no') },
  ] as const;

  return (
    <View style={styles.grid}>
      {fields.map(({ name, value }) => (
        <View key={name} accessible style={[styles.field, { minWidth }]}>
          <AppText variant="footnote" color="textTertiary">
            {t(`coach.summary.${name}`)}
          </AppText>
          <AppText variant="captionStrong">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceVariant,
  },
  field: { width: '33%', flexGrow: 1 },
});
