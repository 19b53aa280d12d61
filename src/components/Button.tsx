import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useExclusiveAction } from '../hooks/useExclusiveAction';
import { colors, getTint, radius, sizes, spacing } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

const VARIANTS = {
  primary: { backgroundColor: colors.primary, textColor: 'onPrimary' },
  secondary: { backgroundColor: colors.surfaceVariant, textColor: 'textPrimary' },
  destructive: { backgroundColor: getTint('error', 0.12), textColor: 'error' },
  text: { backgroundColor: 'transparent', textColor: 'textSecondary' },
} as const;

interface Props {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** Shows the spinner for an action that started without a press, such as by the return key. */
  isBusy?: boolean;
  isCompact?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isBusy = false,
  isCompact = false,
  isDisabled = false,
  style,
}: Props) {
  const { runAction, isRunning } = useExclusiveAction(onPress);
  const { backgroundColor, textColor } = VARIANTS[variant];
  const hasSpinner = isRunning || isBusy;

  return (
    <AppPressable
      aria-label={label}
      aria-busy={hasSpinner}
      disabled={isDisabled}
      onPress={runAction}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }, style]}
    >
      {hasSpinner && <ActivityIndicator aria-hidden color={colors[textColor]} />}
      {Icon && !hasSpinner && <Icon size={isCompact ? 18 : 20} color={colors[textColor]} />}
      <AppText
        variant={isCompact ? 'body' : 'subheading'}
        color={textColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  compact: { minHeight: sizes.touchTarget, gap: 6, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1, fontWeight: '700' },
});
