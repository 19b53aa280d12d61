import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LocalDate } from '../../../domain/dates';
import { getKcalTargetOn } from '../../../domain/kcalTargets';
import { calculateMacroTotals, calculateMealKcal, type MealItem } from '../../../domain/meals';
import { useFontScale } from '../../../hooks/useFontScale';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { formatGrams } from '../../../i18n/formatMeals';
import { formatKcal, formatNumber } from '../../../i18n/formatNumbers';
import { useProfile, useToday } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { AppText } from '../../AppText';
import { Card } from '../../Card';
import { GoalRing } from '../../GoalRing';
import { Metric } from '../../Metric';
import { ProgressBar } from '../../ProgressBar';
import { COLORS_BY_MACRO } from '../macroColors';

interface Props {
  date: LocalDate;
  items: MealItem[];
}

export function IntakeCard({ date, items }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const kcalTarget = getKcalTargetOn(useProfile(), date);
  const isNarrow = useIsNarrowScreen();
  const fontScale = useFontScale();

  const eatenKcal = calculateMealKcal(items);
  const belowTargetLabel = t(date === today ? 'food.day.kcalLeft' : 'food.day.kcalUnder');
  const ringSize = (isNarrow ? 108 : 132) * Math.max(fontScale, 1);

  return (
    <Card tint="food" style={styles.card}>
      <GoalRing fraction={eatenKcal / kcalTarget} size={ringSize} strokeWidth={12} color="food">
        <View accessible>
          <AppText variant={isNarrow ? 'heading' : 'metric'} align="center">
            {formatNumber(Math.abs(kcalTarget - eatenKcal))}
          </AppText>
          <AppText variant="caption" color="textTertiary" align="center">
            {eatenKcal > kcalTarget ? t('food.day.kcalOver') : belowTargetLabel}
          </AppText>
        </View>
      </GoalRing>
      <View style={styles.totals}>
        <Metric
          value={formatNumber(eatenKcal)}
          unit={t('units.outOf', { total: formatKcal(kcalTarget) })}
          variant="heading"
        />
        {calculateMacroTotals(items).map(({ macro, grams, energyFraction }) => (
          <View key={macro} accessible style={styles.macro}>
            <View style={styles.macroText}>
              <AppText variant="caption" color="textSecondary">
                {t(`food.macros.${macro}`)}
              </AppText>
              <AppText variant="captionStrong">{formatGrams(grams)}</AppText>
            </View>
            <ProgressBar fraction={energyFraction} color={COLORS_BY_MACRO[macro]} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.lg,
  },
  totals: { flexGrow: 1, flexBasis: 130, gap: spacing.sm },
  macro: { gap: spacing.xs },
  macroText: { flexDirection: 'row', justifyContent: 'space-between' },
});
