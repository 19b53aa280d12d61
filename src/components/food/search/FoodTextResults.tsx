import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { createFoodItem, createUnmatchedItem } from '../../../domain/foods/createFoodItem';
import { type CandidateItem, EMPTY_ITEM, isValidItem, type MealItem } from '../../../domain/meals';
import { filterItemsByName } from '../../../domain/recentItems';
import { colors } from '../../../theme';
import { Button } from '../../Button';
import { Card } from '../../Card';
import { EmptyState } from '../../EmptyState';
import { IconTile } from '../../IconTile';
import { ListCard } from '../../ListCard';
import { SectionHeader } from '../../SectionHeader';
import { useItemSuggestions } from '../useItemSuggestions';
import { FoodOptionRow } from './FoodOptionRow';
import { ManualEntryCard } from './ManualEntryCard';
import { TypedItems } from './TypedItems';
import { useFoodTextResult } from './useFoodTextResult';

const MAX_RECENT_MATCH_COUNT = 3;

interface Props {
  mealId: string;
  text: string;
  /** Takes one search result as it is. */
  onAdd: (item: MealItem) => unknown;
  /** Takes items into the meal form. */
  onReview: (items: CandidateItem[]) => void;
  /** With it, a typed list or number can be logged without a review. */
  onLog?: (items: MealItem[]) => Promise<void>;
}

export function FoodTextResults({ mealId, text, onAdd, onReview, onLog }: Props) {
  const { t } = useTranslation();
  const result = useFoodTextResult(text);
  const recentItems = useItemSuggestions(mealId).data?.recentItems ?? [];

  if (result === null) {
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />;
  }
  if (result.kind !== 'search') {
    const items = result.kind === 'list' ? result.items : [{ ...EMPTY_ITEM, kcal: result.kcal }];
    const namedItems = items.map(item =>
      item.name === '' ? { ...item, name: t('food.defaultItemName') } : item,
    );
    return (
      <TypedItems
        items={namedItems}
        estimatedItems={result.kind === 'list' ? result.estimatedItems : []}
        onReview={onReview}
        onLog={onLog}
      />
    );
  }

  const enterManually = () => onReview([createUnmatchedItem(result.query, result.amount)]);
  // A recent item has its own portion, so it cannot answer a search that states an amount.
  const recentMatches = result.amount ? [] : filterItemsByName(recentItems, result.query);
  const options = [
    ...recentMatches
      .slice(0, MAX_RECENT_MATCH_COUNT)
      .map(item => ({ key: item.name, item, note: t('food.search.loggedBefore') })),
    ...result.foods.map(food => ({
      key: food.id,
      item: createFoodItem(food, result.amount),
      note: food.isRecipe ? t('food.search.estimate') : null,
    })),
  ];
  if (options.length === 0) {
    return (
      <Card>
        <EmptyState
          illustration={<IconTile icon={SearchX} color="food" size={48} />}
          title={t('food.search.noResultsTitle')}
          message={t('food.search.noResultsMessage')}
        >
          <Button label={t('food.enterManually')} isCompact onPress={enterManually} />
        </EmptyState>
      </Card>
    );
  }
  const isApproximate = result.isApproximate && recentMatches.length === 0;
  return (
    <>
      {isApproximate && <ManualEntryCard missingName={result.query} onPress={enterManually} />}
      <SectionHeader
        title={t(isApproximate ? 'food.search.similar' : 'food.search.results')}
        detail={t('food.search.source')}
      />
      <ListCard>
        {options.map(({ key, item, note }) => (
          <FoodOptionRow
            key={key}
            item={item}
            note={note}
            onPress={() => onReview([item])}
            onToggle={() => (isValidItem(item) ? onAdd(item) : onReview([item]))}
          />
        ))}
      </ListCard>
      {!isApproximate && <ManualEntryCard onPress={enterManually} />}
    </>
  );
}
