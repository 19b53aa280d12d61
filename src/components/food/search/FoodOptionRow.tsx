import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CandidateItem } from '../../../domain/meals';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { formatPortionWithGrams } from '../../../i18n/formatMeals';
import { formatKcal } from '../../../i18n/formatNumbers';
import { joinDetails } from '../../../i18n/joinDetails';
import { colors, radius, sizes, spacing } from '../../../theme';
import { AppPressable } from '../../AppPressable';
import { AppText } from '../../AppText';

const NAME_DETAILS_START = /, | \(/;

interface Props {
  item: CandidateItem;
  /** Follows the portion and the calories. */
  note?: string | null;
  isAdded?: boolean;
  onPress: () => void;
  onToggle: () => unknown;
}

export function FoodOptionRow({ item, note = null, isAdded = false, onPress, onToggle }: Props) {
  const { t } = useTranslation();
  const { runAction } = useExclusiveAction(onToggle);
  const [mainName = ''] = item.name.split(NAME_DETAILS_START);
  const kcal = item.kcal === null ? t('food.search.needsKcal') : formatKcal(item.kcal);

  return (
    <View style={styles.row}>
      <AppPressable onPress={() => onPress()} style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {mainName}
          <AppText color="textSecondary" style={styles.nameDetails}>
            {item.name.slice(mainName.length)}
          </AppText>
        </AppText>
        <AppText variant="caption" color="textTertiary">
          {joinDetails([formatPortionWithGrams(item), kcal, note])}
        </AppText>
      </AppPressable>
      <AppPressable
        aria-label={t(isAdded ? 'food.removeItem' : 'food.search.addItem', { name: item.name })}
        onPress={runAction}
        style={styles.toggle}
      >
        <View style={[styles.circle, isAdded && styles.addedCircle]}>
          {isAdded ? (
            <Check size={20} color={colors.onPrimary} />
          ) : (
            <Plus size={20} color={colors.primary} />
          )}
        </View>
      </AppPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1, paddingVertical: 11 },
  // Nested text inherits the weight of its parent.
  nameDetails: { fontWeight: '400' },
  toggle: { width: sizes.touchTarget, alignItems: 'flex-end', justifyContent: 'center' },
  circle: {
    padding: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceVariant,
  },
  addedCircle: { backgroundColor: colors.primary },
});
