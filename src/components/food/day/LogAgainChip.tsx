import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MealItem } from '../../../domain/meals';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { formatKcal, formatNumber } from '../../../i18n/formatNumbers';
import { colors, radius, sizes, spacing } from '../../../theme';
import { AppPressable } from '../../AppPressable';
import { AppText } from '../../AppText';

interface Props {
  item: MealItem;
  onPress: () => Promise<void>;
}

export function LogAgainChip({ item, onPress }: Props) {
  const { t } = useTranslation();
  const { runAction } = useExclusiveAction(onPress);

  return (
    <AppPressable
      aria-label={t('food.day.logItem', { name: item.name, kcal: formatKcal(item.kcal) })}
      onPress={runAction}
      style={styles.chip}
    >
      <Plus size={16} color={colors.primary} />
      <AppText variant="captionStrong" numberOfLines={1} style={styles.name}>
        {item.name}
      </AppText>
      <AppText variant="captionStrong" color="textTertiary">
        {formatNumber(item.kcal)}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  name: { maxWidth: 170 },
});
