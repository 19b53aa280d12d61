import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { v4 as createUuid } from 'uuid';
import type { LocalDate } from '../../../domain/dates';
import type { MealItem } from '../../../domain/meals';
import { useDependencies } from '../../../hooks/useDependencies';
import { useToast } from '../../../hooks/useToast';
import { useAppendMealItemsMutation } from '../../../store/endpoints/mealEndpoints';
import { spacing } from '../../../theme';
import { SectionHeader } from '../../SectionHeader';
import { useMealUndo } from '../useMealUndo';
import { LogAgainChip } from './LogAgainChip';

interface Props {
  date: LocalDate;
  items: MealItem[];
}

export function LogAgainChips({ date, items }: Props) {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const showToast = useToast();
  const { showLoggedToast } = useMealUndo();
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

  if (items.length === 0) {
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
        {items.map(item => (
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
