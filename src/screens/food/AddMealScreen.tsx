import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { LoggedItemsBar } from '../../components/food/add/LoggedItemsBar';
import { PhotoSourceCards } from '../../components/food/add/PhotoSourceCards';
import { useQuickMeal } from '../../components/food/add/useQuickMeal';
import { FoodOptionRow } from '../../components/food/search/FoodOptionRow';
import { FoodSearchField } from '../../components/food/search/FoodSearchField';
import { FoodTextResults } from '../../components/food/search/FoodTextResults';
import { ManualEntryCard } from '../../components/food/search/ManualEntryCard';
import { RecentItems } from '../../components/food/search/RecentItems';
import { useMealUndo } from '../../components/food/useMealUndo';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { type CandidateItem, EMPTY_ITEM, type MealItem } from '../../domain/meals';
import { formatRelativeDate } from '../../i18n/formatDates';
import type { ScreenProps } from '../../navigation/routes';
import { useToday } from '../../store/hooks';
import { spacing } from '../../theme';

export function AddMealScreen({ navigation, route }: ScreenProps<'AddMeal'>) {
  const { t } = useTranslation();
  const today = useToday();
  const date = route.params?.date ?? today;
  const quickMeal = useQuickMeal(date);
  const { showLoggedToast } = useMealUndo();
  const [text, setText] = useState('');

  const isSearching = text.trim() !== '';
  const title =
    date === today
      ? t('food.addMeal')
      : t('food.add.titleWithDate', { date: formatRelativeDate(date, today) });

  function openReview(addedItems: CandidateItem[]) {
    navigation.navigate('ReviewMeal', { mealId: quickMeal.mealId, date, addedItems });
  }

  async function addSearchResult(item: MealItem) {
    if (await quickMeal.addItems([item])) {
      setText('');
    }
  }

  async function logTypedItems(items: MealItem[]) {
    const meal = await quickMeal.addItems(items);
    if (meal) {
      navigation.goBack();
      showLoggedToast(meal);
    }
  }

  function renderRecentItem(item: MealItem) {
    const isAdded = quickMeal.hasItem(item);
    return (
      <FoodOptionRow
        key={item.name}
        item={item}
        isAdded={isAdded}
        onPress={() => openReview(isAdded ? [] : [item])}
        onToggle={() => (isAdded ? quickMeal.removeItem(item) : quickMeal.addItems([item]))}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={title}
          exit="close"
          action={
            <IconButton
              icon={Pencil}
              label={t('food.add.manualEntry')}
              onPress={() => openReview([EMPTY_ITEM])}
            />
          }
        />
      }
      footer={
        // Done would discard the typed text.
        !isSearching &&
        quickMeal.items.length > 0 && (
          <LoggedItemsBar
            items={quickMeal.items}
            onEdit={() => openReview([])}
            onDone={navigation.goBack}
          />
        )
      }
    >
      <View style={styles.section}>
        <FoodSearchField text={text} onChangeText={setText} onSubmitList={openReview} />
        {quickMeal.hasWriteFailed && <Notice message={t('common.saveFailed')} />}
      </View>
      {/* The key scrolls back to the top when a search starts or ends. */}
      <ScrollView
        key={isSearching ? 'results' : 'recent'}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.section}
      >
        {isSearching ? (
          <FoodTextResults
            mealId={quickMeal.mealId}
            text={text}
            onAdd={addSearchResult}
            onReview={openReview}
            onLog={logTypedItems}
          />
        ) : (
          <>
            <PhotoSourceCards date={date} manualMealId={quickMeal.mealId} />
            <RecentItems
              mealId={quickMeal.mealId}
              renderItem={renderRecentItem}
              onSelectExample={setText}
            />
            <ManualEntryCard onPress={() => openReview([EMPTY_ITEM])} />
          </>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: spacing.betweenCards,
    paddingHorizontal: spacing.screenEdge,
    paddingBottom: spacing.betweenCards,
  },
});
