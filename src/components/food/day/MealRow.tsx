import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { calculateMealKcal, type Meal } from '../../../domain/meals';
import { useFormatTime } from '../../../hooks/useFormatTime';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { formatItemNames, formatPortion } from '../../../i18n/formatMeals';
import { formatNumber } from '../../../i18n/formatNumbers';
import { joinDetails } from '../../../i18n/joinDetails';
import { ListRow } from '../../ListRow';
import { Metric } from '../../Metric';
import { Pill } from '../../Pill';
import { FoodIcon } from '../FoodIcon';
import { MealPhoto } from '../MealPhoto';
import { useAnalysisState } from '../useAnalysisState';

const THUMBNAIL_SIZE = 52;

interface Props {
  meal: Meal;
}

export function MealRow({ meal }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatTime = useFormatTime();
  const isNarrow = useIsNarrowScreen();
  const analysisState = useAnalysisState(meal);

  const { id: mealId, items, photoPath } = meal;
  const [firstItem] = items;
  const time = formatTime(meal.eatenAtMs);
  const thumbnail = photoPath ? (
    <MealPhoto photoPath={photoPath} style={styles.thumbnail} />
  ) : (
    <FoodIcon itemName={firstItem?.name ?? ''} size={THUMBNAIL_SIZE} />
  );
  const openAnalysis = () => navigation.navigate('AnalyseMeal', { mealId });

  if (analysisState === null) {
    const amount =
      firstItem && items.length === 1
        ? formatPortion(firstItem)
        : t('food.itemCount', { count: items.length });
    const kcal = formatNumber(calculateMealKcal(items));
    return (
      <ListRow
        leading={thumbnail}
        title={formatItemNames(items)}
        subtitle={joinDetails([time, amount])}
        trailing={<Metric value={kcal} unit={t('units.kcal')} variant="subheading" />}
        onPress={() => navigation.navigate('ReviewMeal', { mealId })}
      />
    );
  }
  if (analysisState === 'failed' || analysisState === 'overAllowance') {
    return (
      <ListRow
        leading={thumbnail}
        title={t(`food.analysis.${analysisState}.title`)}
        titleColor="achievement"
        subtitle={joinDetails([time, t(`food.day.nextStep.${analysisState}`)])}
        onPress={openAnalysis}
      />
    );
  }
  return (
    <ListRow
      leading={thumbnail}
      title={t('food.day.photo')}
      subtitle={time}
      trailing={
        <View style={styles.status}>
          {analysisState === 'analysing' ? (
            <Pill label={t('food.day.analysing')} color="coach" icon={Sparkles} />
          ) : (
            <Pill
              label={t('food.day.pending')}
              color="achievement"
              icon={isNarrow ? undefined : CloudOff}
            />
          )}
        </View>
      }
      onPress={openAnalysis}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: 16 },
  status: { maxWidth: '50%' },
});
