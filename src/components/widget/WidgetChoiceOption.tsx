import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WidgetSnapshot } from '../../domain/widgetSnapshot';
import { colors, spacing } from '../../theme';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { WIDGET_COLORS } from './widgetColors';
import { WidgetRing } from './WidgetRing';

interface Props {
  snapshot: WidgetSnapshot;
  isSelected: boolean;
  onSelect: () => void;
}

/** A radio button that previews the small widget of `snapshot.choice`. */
export function WidgetChoiceOption({ snapshot, isSelected, onSelect }: Props) {
  const { t } = useTranslation();
  const { tint, accent } = WIDGET_COLORS[snapshot.choice];
  const label = t(`widget.choices.${snapshot.choice}`);
  const Icon = isSelected ? CircleCheck : Circle;

  return (
    <AppPressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onSelect()}
      style={styles.option}
    >
      <Card
        isLarge
        tint={tint}
        style={[styles.card, isSelected && { borderColor: colors[accent] }]}
      >
        <WidgetRing snapshot={snapshot} />
      </Card>
      <View style={styles.caption}>
        <Icon size={18} color={colors[isSelected ? accent : 'textTertiary']} />
        <AppText variant="bodyStrong" color={isSelected ? 'textPrimary' : 'textSecondary'}>
          {label}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, gap: spacing.sm },
  card: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center', padding: 0 },
  caption: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
});
