import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  calculateMealKcal,
  type CandidateItem,
  isValidItem,
  type MealItem,
} from '../../../domain/meals';
import { formatPortionWithGrams } from '../../../i18n/formatMeals';
import { formatKcal, formatNumber } from '../../../i18n/formatNumbers';
import { joinDetails } from '../../../i18n/joinDetails';
import { spacing } from '../../../theme';
import { Button } from '../../Button';
import { ListCard } from '../../ListCard';
import { ListRow } from '../../ListRow';
import { Metric } from '../../Metric';
import { Pill } from '../../Pill';
import { FoodIcon } from '../FoodIcon';

interface Props {
  items: CandidateItem[];
  estimatedItems: CandidateItem[];
  onReview: (items: CandidateItem[]) => void;
  onLog?: (items: MealItem[]) => Promise<void>;
}

/** What a typed list or number was understood as. */
export function TypedItems({ items, estimatedItems, onReview, onLog }: Props) {
  const { t } = useTranslation();
  const canLog = onLog !== undefined && items.every(isValidItem);

  function formatSubtitle(item: CandidateItem): string | undefined {
    const note = estimatedItems.includes(item) ? t('food.search.estimate') : null;
    return joinDetails([formatPortionWithGrams(item), note]) || undefined;
  }

  return (
    <>
      <ListCard>
        {items.map((item, index) => (
          <ListRow
            key={index}
            leading={<FoodIcon itemName={item.name} />}
            title={item.name}
            subtitle={formatSubtitle(item)}
            trailing={
              isValidItem(item) ? (
                <Metric
                  value={formatNumber(item.kcal)}
                  unit={t('units.kcal')}
                  variant="subheading"
                />
              ) : (
                <Pill
                  label={t(item.kcal === null ? 'food.search.needsKcal' : 'food.search.overLimit')}
                  color="achievement"
                />
              )
            }
          />
        ))}
      </ListCard>
      <View style={styles.buttons}>
        <Button
          label={t(onLog ? 'food.search.review' : 'food.search.addToMeal')}
          variant={canLog ? 'secondary' : 'primary'}
          onPress={() => onReview(items)}
          style={styles.button}
        />
        {canLog && (
          <Button
            label={t('food.search.log', { kcal: formatKcal(calculateMealKcal(items)) })}
            onPress={() => onLog(items)}
            style={styles.button}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
