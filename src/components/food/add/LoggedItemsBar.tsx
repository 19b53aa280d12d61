import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { calculateMealKcal, type MealItem } from '../../../domain/meals';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { formatItemNames } from '../../../i18n/formatMeals';
import { formatKcal } from '../../../i18n/formatNumbers';
import { colors, sizes, spacing } from '../../../theme';
import { AppPressable } from '../../AppPressable';
import { AppText } from '../../AppText';
import { Button } from '../../Button';
import { Card } from '../../Card';

interface Props {
  items: MealItem[];
  onEdit: () => void;
  onDone: () => void;
}

export function LoggedItemsBar({ items, onEdit, onDone }: Props) {
  const { t } = useTranslation();
  const summary = t('food.add.loggedKcal', { kcal: formatKcal(calculateMealKcal(items)) });
  useAnnouncement(summary);

  return (
    <Card tint="primary" style={styles.bar}>
      <AppPressable
        accessibilityHint={t('food.review.editTitle')}
        onPress={() => onEdit()}
        style={styles.text}
      >
        <View style={styles.summary}>
          <AppText variant="bodyStrong" style={styles.summaryText}>
            {summary}
          </AppText>
          <Pencil size={14} color={colors.primary} />
        </View>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {formatItemNames(items)}
        </AppText>
      </AppPressable>
      <Button label={t('common.done')} isCompact onPress={onDone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
  },
  text: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  summaryText: { flexShrink: 1 },
});
