import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { spacing } from '../../theme';

const MIN_PANEL_WIDTH = 130;

interface Props {
  children: ReactNode;
}

/** Panels of equal width side by side. With large text they wrap, one to a line. */
export function PanelRow({ children }: Props) {
  const fontScale = useFontScale();

  return (
    <View style={styles.row}>
      {Children.map(children, panel => (
        <View style={[styles.cell, { flexBasis: MIN_PANEL_WIDTH * fontScale }]}>{panel}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.betweenCards },
  cell: { flexGrow: 1 },
});
