import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { type CandidateItem, EMPTY_ITEM } from '../../../domain/meals';
import { spacing } from '../../../theme';
import { BottomSheet } from '../../BottomSheet';
import { FoodOptionRow } from '../search/FoodOptionRow';
import { FoodSearchField } from '../search/FoodSearchField';
import { FoodTextResults } from '../search/FoodTextResults';
import { ManualEntryCard } from '../search/ManualEntryCard';
import { RecentItems } from '../search/RecentItems';

/** Fills the space above the keyboard, so that the field does not move when the results change. */
const MIN_HEIGHT_FRACTION = 0.5;

interface Props {
  mealId: string;
  onAdd: (items: CandidateItem[]) => void;
  onClose: () => void;
}

export function AddItemSheet({ mealId, onAdd, onClose }: Props) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [text, setText] = useState('');

  return (
    <BottomSheet title={t('food.review.addItem')} onClose={onClose}>
      <FoodSearchField text={text} onChangeText={setText} onSubmitList={onAdd} />
      <View style={[styles.options, { minHeight: height * MIN_HEIGHT_FRACTION }]}>
        {text.trim() === '' ? (
          <>
            <ManualEntryCard onPress={() => onAdd([EMPTY_ITEM])} />
            <RecentItems
              mealId={mealId}
              renderItem={item => (
                <FoodOptionRow
                  key={item.name}
                  item={item}
                  onPress={() => onAdd([item])}
                  onToggle={() => onAdd([item])}
                />
              )}
              onSelectExample={setText}
            />
          </>
        ) : (
          <FoodTextResults
            mealId={mealId}
            text={text}
            onAdd={item => onAdd([item])}
            onReview={onAdd}
          />
        )}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.betweenCards },
});
