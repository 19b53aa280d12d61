import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MealItem } from '../../../domain/meals';
import { ListCard } from '../../ListCard';
import { QueryFallback } from '../../QueryFallback';
import { SectionHeader } from '../../SectionHeader';
import { useItemSuggestions } from '../useItemSuggestions';
import { SearchExamples } from './SearchExamples';

const MAX_ITEM_COUNT = 20;

interface Props {
  /** The meal that the user is adding to. Its items do not reorder the list. */
  mealId: string;
  renderItem: (item: MealItem) => ReactElement;
  onSelectExample: (text: string) => void;
}

/** Before the first logged food, it shows what the search field accepts. */
export function RecentItems({ mealId, renderItem, onSelectExample }: Props) {
  const { t } = useTranslation();
  const suggestionsQuery = useItemSuggestions(mealId);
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
      <ListCard>{recentItems.slice(0, MAX_ITEM_COUNT).map(renderItem)}</ListCard>
    </>
  );
}
