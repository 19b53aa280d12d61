import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { v4 as createUuid } from 'uuid';
import type { LocalDate } from '../../../domain/dates';
import type { MealItem } from '../../../domain/meals';
import { useDependencies } from '../../../hooks/useDependencies';
import { useToast } from '../../../hooks/useToast';
import {
  useAppendMealItemsMutation,
  useGetItemSuggestionsQuery,
} from '../../../store/endpoints/mealEndpoints';
import { useToday } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { SectionHeader } from '../../SectionHeader';
import { useMealUndo } from '../useMealUndo';
import { LogAgainChip } from './LogAgainChip';

interface Props {
  date: LocalDate;
}

export function LogAgainChips({ date }: Props) {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const showToast = useToast();
  const { showLoggedToast } = useMealUndo();
  const { data: suggestions } = useGetItemSuggestionsQuery({ today: useToday() });
  const [appendMealItems] = useAppendMealItemsMutation();

  async function logItem(item: MealItem) {
    const { data: meal } = await appendMealItems({ mealId: createUuid(), date, items: [item] });
    if (meal) {
      haptics.playFeedback('selection');
      showLoggedToast(meal);
    } else {
      showToast({ message: t('common.saveFailed') });
    }
  }

  if (!suggestions?.frequentItems.length) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('food.day.logAgain')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.chips}
      >
        {suggestions.frequentItems.map(item => (
          <LogAgainChip key={item.name} item={item} onPress={() => logItem(item)} />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.screenEdge },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.screenEdge },
});
