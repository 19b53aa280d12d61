import { StyleSheet } from 'react-native';
import { colors, radius, sizes, spacing } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

interface Props {
  label: string;
  /** The screen reader's label, when `label` is an abbreviation. */
  fullLabel?: string;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

/** A selectable option. Chips in a row share its width. */
export function Chip({ label, fullLabel, role = 'radio', isSelected, onPress }: Props) {
  return (
    <AppPressable
      role={role}
      aria-label={fullLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <AppText
        variant="captionStrong"
        color={isSelected ? 'onPrimary' : 'textPrimary'}
        align="center"
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.primary },
});
