import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { useChipRowCount } from './useChipRowCount';

const CELL_PADDING = 1.5;

interface Props {
  label: string;
  role: 'radiogroup' | 'group';
  children: ReactNode;
}

/** A labelled row of equally wide chips, or two rows on a narrow screen. */
export function ChipField({ label, role, children }: Props) {
  const rowCount = useChipRowCount();
  const columnCount = Math.ceil(Children.count(children) / rowCount);
  // Rounded down, so that a rounding error cannot wrap the last chip of a row.
  const width = `${Math.floor(10_000 / columnCount) / 100}%` as const;

  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" color="textSecondary">
        {label}
      </AppText>
      <View role={role} aria-label={label} style={styles.chips}>
        {Children.map(children, chip => (
          <View style={[styles.cell, { width }]}>{chip}</View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, paddingVertical: spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
});
