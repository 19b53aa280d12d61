import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { calculateMacroTotals, calculateMealKcal, MACROS, type Meal } from '../../../domain/meals';
import { formatNumber } from '../../../i18n/formatNumbers';
import { spacing } from '../../../theme';
import { Card } from '../../Card';
import { Metric } from '../../Metric';
import { MetricRow } from '../../MetricRow';
import { Pill } from '../../Pill';

interface Props {
  meal: Meal;
  /** Also shows zero totals, so that typing the first macro does not move the focused field. */
  isEditingMacros: boolean;
}

export function NutritionCard({ meal: { items, source }, isEditingMacros }: Props) {
  const { t } = useTranslation();
  const hasMacros = items.some(item => MACROS.some(macro => item[macro] !== null));

  return (
    <Card tint="food" style={styles.card}>
      <View style={styles.total}>
        <Metric
          value={formatNumber(calculateMealKcal(items))}
          unit={t('units.kcal')}
          variant="largeTitle"
        />
        {source === 'ai' && (
          <Pill label={t('food.review.aiEstimate')} color="coach" icon={Sparkles} />
        )}
      </View>
      {(hasMacros || isEditingMacros) && (
        <MetricRow
          metrics={calculateMacroTotals(items).map(({ macro, grams }) => ({
            label: t(`food.macros.${macro}`),
            value: formatNumber(grams),
            unit: t('units.g'),
          }))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
