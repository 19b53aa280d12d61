import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import type { StoreProduct } from '../../platform/billing';
import { colors, getTint, radius, spacing } from '../../theme';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { Pill } from '../Pill';

interface Props {
  product: StoreProduct;
  detail: string;
  savingPercent?: number;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanCard({ product, detail, savingPercent = 0, isSelected, onPress }: Props) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();

  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.card, !isNarrow && styles.equalWidth, isSelected && styles.selected]}
    >
      <View style={styles.titleRow}>
        <AppText variant="bodyStrong">{t(`premium.plans.${product.plan}`)}</AppText>
        {savingPercent > 0 && (
          <Pill label={t('premium.saving', { percent: savingPercent })} color="primary" />
        )}
      </View>
      <AppText variant="metric" adjustsFontSizeToFit numberOfLines={1}>
        {product.displayPrice}
      </AppText>
      <AppText variant="caption" color="textTertiary">
        {detail}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: 2,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  equalWidth: { flexBasis: 0 },
  selected: { borderColor: colors.primary, backgroundColor: getTint('primary', 0.09) },
  titleRow: {
    minHeight: 26,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
