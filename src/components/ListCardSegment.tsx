import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../theme';
import { Separator } from './Separator';
import { SwipeToDelete } from './SwipeToDelete';

interface Props {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
  /** With it, a swipe to the left reveals a Delete button. */
  onDelete?: () => void;
}

/** One row of a virtualised list, drawn so that consecutive rows look like one `ListCard`. */
export function ListCardSegment({ children, isFirst, isLast, onDelete }: Props) {
  const row = (
    <View style={styles.row}>
      {!isFirst && <Separator />}
      {children}
    </View>
  );

  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {onDelete ? <SwipeToDelete onDelete={onDelete}>{row}</SwipeToDelete> : row}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  row: { paddingHorizontal: spacing.insideCard, backgroundColor: colors.surface },
});
