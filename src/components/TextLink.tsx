import { StyleSheet } from 'react-native';
import { type ColorName, sizes, spacing } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

interface Props {
  label: string;
  color?: ColorName;
  onPress: () => unknown;
}

/** A minor action: small text with a full-size touch target. */
export function TextLink({ label, color = 'primary', onPress }: Props) {
  return (
    <AppPressable onPress={() => onPress()} style={styles.link}>
      <AppText variant="captionStrong" color={color} align="center">
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.sm },
});
