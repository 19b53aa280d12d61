import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { type ColorName, colors, getTint, radius, spacing } from '../theme';
import { AppText } from './AppText';

interface Props {
  label: string;
  color: ColorName;
  icon?: LucideIcon;
}

/** A status label. The pressable counterpart is `Chip`. */
export function Pill({ label, color, icon: Icon }: Props) {
  return (
    <View style={[styles.pill, { backgroundColor: getTint(color) }]}>
      {Icon && <Icon size={14} color={colors[color]} />}
      <AppText variant="caption" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1, fontSize: 12, fontWeight: '700' },
});
