import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Utensils from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IntakeCard } from '../../components/food/day/IntakeCard';
import { LogAgainChips } from '../../components/food/day/LogAgainChips';
import { MealRow } from '../../components/food/day/MealRow';
import { useSelectedDate } from '../../components/food/day/useSelectedDate';
import { useItemSuggestions } from '../../components/food/useItemSuggestions';
import { useMealUndo } from '../../components/food/useMealUndo';
import { useRemainingAnalysisCount } from '../../components/food/useRemainingAnalysisCount';
import { IconTile } from '../../components/IconTile';
import { ListCardSegment } from '../../components/ListCardSegment';
import { PeriodPager } from '../../components/PeriodPager';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { TabHeader } from '../../components/TabHeader';
import { formatRelativeDate } from '../../i18n/formatDates';
import { useGetFoodDayQuery } from '../../store/endpoints/mealEndpoints';
import { useToday } from '../../store/hooks';
import { spacing } from '../../theme';

export function FoodScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { selectedDate, pageDate } = useSelectedDate();
  const { data: suggestions } = useItemSuggestions();
  const dayQuery = useGetFoodDayQuery(selectedDate);
  const remainingCount = useRemainingAnalysisCount();
  const { deleteMealWithUndo } = useMealUndo();

  const openAddMeal = () =>
    navigation.navigate('AddMeal', selectedDate === today ? undefined : { date: selectedDate });
  const header = (
    <TabHeader title={t('food.title')}>
      <Button label={t('food.addMeal')} icon={Plus} isCompact onPress={openAddMeal} />
    </TabHeader>
  );

  if (dayQuery.isError || !dayQuery.data) {
    return (
      <Screen isTab header={header}>
        <QueryFallback query={dayQuery} />
      </Screen>
    );
  }

  const { date, meals } = dayQuery.data;
  const emptyKey = date === today ? 'food.day.emptyToday' : 'food.day.emptyPast';
  const allowance =
    remainingCount === undefined ? undefined : t('food.day.scansLeft', { count: remainingCount });

  return (
    <Screen isTab isScrollable={false} header={header}>
      <FlatList
        data={meals}
        renderItem={({ item: meal, index }) => (
          <ListCardSegment
            isFirst={index === 0}
            isLast={index === meals.length - 1}
            onDelete={() => deleteMealWithUndo(meal.id)}
          >
            <MealRow meal={meal} />
          </ListCardSegment>
        )}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <PeriodPager
              label={formatRelativeDate(date, today)}
              hasPrevious
              hasNext={selectedDate < today}
              onPage={pageDate}
            />
            <IntakeCard date={date} items={meals.flatMap(meal => meal.items)} />
            <LogAgainChips date={date} items={suggestions?.frequentItems ?? []} />
            <SectionHeader title={t('food.day.meals')} detail={allowance} />
          </View>
        }
        ListEmptyComponent={
          <Card>
            <EmptyState
              illustration={<IconTile icon={Utensils} color="food" size={64} />}
              title={t(`${emptyKey}.title`)}
              message={t(`${emptyKey}.message`)}
            >
              <Button
                label={t(`${emptyKey}.action`)}
                variant="secondary"
                isCompact
                onPress={openAddMeal}
              />
            </EmptyState>
          </Card>
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screenEdge, paddingBottom: spacing.lg },
  listHeader: { gap: spacing.sm, paddingBottom: spacing.betweenCards },
});
