import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { colors } from '../../theme';
import { ChartTooltip } from './ChartTooltip';
import { type ChartMark, useChartInspection } from './useChartInspection';
import type { ChartLayout } from './useChartLayout';

interface Props {
  layout: ChartLayout;
  summary: string;
  marks: ChartMark[];
  children: ReactNode;
}

/** Measures a chart and makes it inspectable. A selection does not render `children` again. */
export function ChartFrame({ layout, summary, marks, children }: Props) {
  const { t } = useTranslation();
  const { gesture, selectedMark, moveSelection } = useChartInspection(marks);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={summary}
        accessibilityActions={[
          { name: 'next', label: t('charts.nextValue') },
          { name: 'previous', label: t('charts.previousValue') },
        ]}
        onAccessibilityAction={event =>
          moveSelection(event.nativeEvent.actionName === 'next' ? 1 : -1)
        }
        onLayout={layout.onLayout}
        style={{ height: layout.height }}
      >
        {layout.plotWidth > 0 && (
          <View style={styles.content}>
            {selectedMark && (
              <View style={[styles.cursor, { left: selectedMark.x, height: layout.plotBottom }]} />
            )}
            {children}
            {selectedMark && <ChartTooltip layout={layout} mark={selectedMark} />}
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, pointerEvents: 'none' },
  cursor: { position: 'absolute', width: 1, marginLeft: -0.5, backgroundColor: colors.neutral },
});
