import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { type ColorName, colors, radius, sizes } from '../theme';
import { AppPressable } from './AppPressable';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  variant?: 'outlined' | 'plain';
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  color = 'textSecondary',
  variant = 'outlined',
  isDisabled = false,
}: Props) {
  return (
    <AppPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variant === 'outlined' && styles.outlined]}
    >
      <Icon size={20} color={colors[color]} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
});
