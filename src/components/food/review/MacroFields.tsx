import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { changeDraftMacro, type ItemDraft, validateDraft } from '../../../domain/itemDraft';
import { MACROS } from '../../../domain/meals';
import { colors, radius, spacing } from '../../../theme';
import { AppText } from '../../AppText';
import { COLORS_BY_MACRO } from '../macroColors';
import { AmountField } from './AmountField';
import { ItemError } from './ItemError';

interface Props {
  draft: ItemDraft;
  itemName: string;
  onChange: (draft: ItemDraft) => void;
}

export function MacroFields({ draft, itemName, onChange }: Props) {
  const { t } = useTranslation();
  const { invalidMacros } = validateDraft(draft);

  return (
    <>
      <View style={styles.fields}>
        {MACROS.map(macro => (
          <View key={macro} style={styles.field}>
            <View aria-hidden style={styles.label}>
              <View style={[styles.dot, { backgroundColor: colors[COLORS_BY_MACRO[macro]] }]} />
              <AppText variant="caption" color="textTertiary">
                {t(`food.macros.${macro}`)}
              </AppText>
            </View>
            <AmountField
              aria-label={t('food.review.macro', {
                macro: t(`food.macros.${macro}`),
                name: itemName,
              })}
              unit={t('units.g')}
              keyboardType="decimal-pad"
              isInvalid={invalidMacros.includes(macro)}
              value={draft.macroTexts[macro]}
              onChangeText={text => onChange(changeDraftMacro(draft, macro, text))}
            />
          </View>
        ))}
      </View>
      {invalidMacros.length > 0 && <ItemError unit="g" />}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: 6, marginBottom: 6 },
  field: { flex: 1, gap: spacing.xs },
  label: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    paddingLeft: spacing.xs,
  },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
});
