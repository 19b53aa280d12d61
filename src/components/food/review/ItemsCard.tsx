import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { colors, spacing } from '../../../theme';
import { ListCard } from '../../ListCard';
import { ListRow } from '../../ListRow';
import { TextLink } from '../../TextLink';
import { AddItemSheet } from './AddItemSheet';
import { ItemFields } from './ItemFields';
import type { MealFormState } from './useMealForm';

const MAX_INLINE_NAME_LENGTH = 15;

interface Props {
  form: MealFormState;
}

export function ItemsCard({ form }: Props) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // The names before editing decide, so that the layout does not change during typing.
  const initialNames = form.rows.map(row => row.draft.baseline.name);
  const isStacked =
    isNarrow || initialNames.some(name => name === '' || name.length > MAX_INLINE_NAME_LENGTH);

  return (
    <>
      <ListCard>
        {form.rows.map(({ id, draft }, index) => (
          <ItemFields
            key={id}
            draft={draft}
            itemNumber={index + 1}
            isStacked={isStacked}
            areMacrosShown={form.areMacrosShown}
            areErrorsShown={form.areErrorsShown}
            onChange={changedDraft => form.changeRow(id, changedDraft)}
            onRemove={() => form.removeRow(id)}
          />
        ))}
        <View style={styles.actions}>
          <View style={styles.addButton}>
            <ListRow
              leading={<Plus size={20} color={colors.primary} />}
              title={t('food.review.addItem')}
              titleColor="primary"
              trailing={false}
              onPress={() => setIsSheetOpen(true)}
            />
          </View>
          {!form.areMacrosShown && form.rows.length > 0 && (
            <TextLink
              label={t('food.review.editMacros')}
              color="textSecondary"
              onPress={form.showMacros}
            />
          )}
        </View>
      </ListCard>
      {isSheetOpen && (
        <AddItemSheet
          mealId={form.meal.id}
          onAdd={items => {
            form.addItems(items);
            setIsSheetOpen(false);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginRight: -spacing.sm,
  },
  addButton: { flexGrow: 1, flexBasis: 150 },
});
