import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radius, sizes, spacing } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

const SELECTED_COLORS = {
  primary: { backgroundColor: colors.primary, textColor: 'onPrimary' },
  neutral: { backgroundColor: colors.surfaceSelected, textColor: 'textPrimary' },
} as const;

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  variant?: keyof typeof SELECTED_COLORS;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<const Value>({
  label,
  options,
  value,
  onChange,
  variant = 'primary',
  style,
}: Props<Value>) {
  const { backgroundColor, textColor } = SELECTED_COLORS[variant];

  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor }]}
          >
            <AppText
              variant="bodyStrong"
              color={isSelected ? textColor : 'textTertiary'}
              align="center"
              adjustsFontSizeToFit
              numberOfLines={1}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
  label: { fontSize: 14 },
});
