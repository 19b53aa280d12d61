import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getKcalTargetOn } from '../../../domain/kcalTargets';
import { calculateMealKcal, type Meal } from '../../../domain/meals';
import { formatKcalBalance } from '../../../i18n/formatMeals';
import { formatKcal, formatNumber } from '../../../i18n/formatNumbers';
import { useGetFoodDayQuery } from '../../../store/endpoints/mealEndpoints';
import { useProfile } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { AppText } from '../../AppText';
import { Card } from '../../Card';
import { Metric } from '../../Metric';
import { ProgressBar } from '../../ProgressBar';

interface Props {
  meal: Meal;
}

/** The intake of the meal's date, with `meal` in place of its stored version. */
export function DayBalanceCard({ meal }: Props) {
  const { t } = useTranslation();
  const kcalTarget = getKcalTargetOn(useProfile(), meal.date);
  const { currentData: day } = useGetFoodDayQuery(meal.date);

  if (!day) {
    return null;
  }
  const meals = [...day.meals.filter(({ id }) => id !== meal.id), meal];
  const eatenKcal = calculateMealKcal(meals.flatMap(({ items }) => items));

  return (
    <Card style={styles.card}>
      <AppText variant="label" color="textTertiary">
        {t('food.review.dayTotal')}
      </AppText>
      <View style={styles.totals}>
        <Metric
          value={formatNumber(eatenKcal)}
          unit={t('units.outOf', { total: formatKcal(kcalTarget) })}
          variant="heading"
        />
        <AppText variant="caption" color="textSecondary">
          {formatKcalBalance(eatenKcal, kcalTarget)}
        </AppText>
      </View>
      <ProgressBar fraction={eatenKcal / kcalTarget} color="food" height={6} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
