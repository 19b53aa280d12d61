import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { useChipRowCount } from './useChipRowCount';

interface Props {
  label: string;
  role: 'radiogroup' | 'group';
  children: ReactNode;
}

/** A labelled row of equally wide chips, or two rows on a narrow screen. */
export function ChipField({ label, role, children }: Props) {
  const rowCount = useChipRowCount();
  const columnCount = Math.ceil(Children.count(children) / rowCount);
  // With the gaps, one more chip of this width does not fit in a row.
  const minWidth = `${100 / (columnCount + 1)}%` as const;

  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" color="textSecondary">
        {label}
      </AppText>
      <View role={role} aria-label={label} style={styles.chips}>
        {Children.map(children, chip => (
          <View style={[styles.cell, { minWidth }]}>{chip}</View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, paddingVertical: spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  cell: { flex: 1 },
});
