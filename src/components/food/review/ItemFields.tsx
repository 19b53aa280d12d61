import X from 'lucide-react-native/icons/x';
import { type ComponentRef, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';
import { MAX_FOOD_TEXT_LENGTH } from '../../../domain/foods/parseFoodList';
import {
  changeDraftGrams,
  changeDraftKcal,
  type ItemDraft,
  validateDraft,
} from '../../../domain/itemDraft';
import { sizes, spacing, textVariants } from '../../../theme';
import { IconButton } from '../../IconButton';
import { InlineTextInput } from '../InlineTextInput';
import { AmountField } from './AmountField';
import { ItemError } from './ItemError';
import { MacroFields } from './MacroFields';

const MAX_ONE_LINE_NAME_LENGTH = 28;

interface Props {
  draft: ItemDraft;
  itemNumber: number;
  /** Puts the name on a line of its own. */
  isStacked: boolean;
  areMacrosShown: boolean;
  /** Until then, empty calories are not marked. */
  areErrorsShown: boolean;
  onChange: (draft: ItemDraft) => void;
  onRemove: () => void;
}

export function ItemFields({
  draft,
  itemNumber,
  isStacked,
  areMacrosShown,
  areErrorsShown,
  onChange,
  onRemove,
}: Props) {
  const { t } = useTranslation();
  const kcalInputRef = useRef<ComponentRef<typeof TextInput>>(null);

  const name = draft.name.trim() || t('food.review.unnamedItem', { number: itemNumber });
  const { isGramsValid, isKcalValid, invalidMacros } = validateDraft(draft);
  const hasKcalError = !isKcalValid && (areErrorsShown || draft.kcalText !== '');

  return (
    <View style={styles.item}>
      <View style={[styles.fields, isStacked ? styles.stackedFields : styles.besideRemoveButton]}>
        <View style={[styles.name, isStacked && [styles.stackedName, styles.besideRemoveButton]]}>
          <InlineTextInput
            aria-label={t('food.review.name', { number: itemNumber })}
            autoFocus={draft.baseline.name === ''}
            placeholder={t('food.review.namePlaceholder')}
            multiline={draft.baseline.name.length > MAX_ONE_LINE_NAME_LENGTH}
            submitBehavior="submit"
            enterKeyHint="next"
            maxLength={MAX_FOOD_TEXT_LENGTH}
            value={draft.name}
            onChangeText={text => onChange({ ...draft, name: text })}
            onSubmitEditing={() => kcalInputRef.current?.focus()}
            style={styles.nameInput}
          />
        </View>
        <AmountField
          aria-label={t('food.review.grams', { name })}
          caption={isStacked ? t('food.review.gramsCaption') : undefined}
          unit={t('units.g')}
          keyboardType="decimal-pad"
          isInvalid={!isGramsValid}
          value={draft.gramsText}
          onChangeText={text => onChange(changeDraftGrams(draft, text))}
          style={isStacked ? styles.stackedAmount : styles.grams}
        />
        <AmountField
          ref={kcalInputRef}
          aria-label={t('food.review.kcal', { name })}
          caption={isStacked ? t('food.review.kcalCaption') : undefined}
          unit={t('units.kcal')}
          keyboardType="number-pad"
          isInvalid={hasKcalError}
          value={draft.kcalText}
          onChangeText={text => onChange(changeDraftKcal(draft, text))}
          style={isStacked ? styles.stackedAmount : styles.kcal}
        />
        <View style={styles.removeButton}>
          <IconButton
            icon={X}
            label={t('food.removeItem', { name })}
            variant="plain"
            color="textTertiary"
            onPress={onRemove}
          />
        </View>
      </View>
      {!isGramsValid && <ItemError unit="g" />}
      {hasKcalError && <ItemError unit="kcal" />}
      {(areMacrosShown || invalidMacros.length > 0) && (
        <MacroFields draft={draft} itemName={name} onChange={onChange} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: 6, paddingVertical: spacing.sm },
  fields: { flexDirection: 'row', columnGap: 6 },
  stackedFields: { flexWrap: 'wrap', marginTop: -spacing.xs, marginBottom: 6 },
  besideRemoveButton: { paddingRight: sizes.touchTarget - spacing.betweenCards },
  name: { flexGrow: 1, flexShrink: 1, width: 0, flexDirection: 'row' },
  stackedName: { width: '100%' },
  nameInput: { paddingVertical: spacing.md, fontWeight: textVariants.bodyStrong.fontWeight },
  grams: { width: 74 },
  kcal: { width: 90 },
  stackedAmount: { flex: 1 },
  removeButton: { position: 'absolute', top: 0, right: -spacing.betweenCards },
});
