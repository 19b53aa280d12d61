import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MealItem } from '../../../domain/meals';
import { useGetItemSuggestionsQuery } from '../../../store/endpoints/mealEndpoints';
import { useToday } from '../../../store/hooks';
import { ListCard } from '../../ListCard';
import { QueryFallback } from '../../QueryFallback';
import { SectionHeader } from '../../SectionHeader';
import { SearchExamples } from './SearchExamples';

interface Props {
  /** The meal that the user is adding to. Its items do not reorder the list. */
  mealId: string;
  renderItem: (item: MealItem) => ReactElement;
  onSelectExample: (text: string) => void;
}

/** Before the first logged food, it shows what the search field accepts. */
export function RecentItems({ mealId, renderItem, onSelectExample }: Props) {
  const { t } = useTranslation();
  const suggestionsQuery = useGetItemSuggestionsQuery({
    today: useToday(),
    excludedMealId: mealId,
  });
  const recentItems = suggestionsQuery.data?.recentItems;

  if (!recentItems) {
    return <QueryFallback query={suggestionsQuery} />;
  }
  if (recentItems.length === 0) {
    return <SearchExamples onSelect={onSelectExample} />;
  }
  return (
    <>
      <SectionHeader title={t('food.search.recent')} />
      <ListCard>{recentItems.map(renderItem)}</ListCard>
    </>
  );
}
