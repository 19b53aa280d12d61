import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { sizes, spacing } from '../../theme';
import { AppText } from '../AppText';

interface Props {
  label: string;
  role: 'radiogroup' | 'group';
  children: ReactNode;
}

/** A labelled row of equally wide chips, which wrap on a narrow screen. */
export function ChipField({ label, role, children }: Props) {
  const isNarrow = useIsNarrowScreen();

  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" color="textSecondary">
        {label}
      </AppText>
      <View role={role} aria-label={label} style={styles.chips}>
        {Children.map(children, chip => (
          <View style={isNarrow ? styles.wrappingCell : styles.equalCell}>{chip}</View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, paddingVertical: spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  equalCell: { flex: 1 },
  wrappingCell: { flexGrow: 1, minWidth: sizes.touchTarget },
});
