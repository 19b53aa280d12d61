import { scaleLinear } from 'd3-scale';
import { StyleSheet, View } from 'react-native';
import type { DateRange } from '../../domain/dates';
import type { ColorName } from '../../theme';
import { createDateScale, type DatedValue, getValueExtent, LINE_INSET } from './lineScales';
import { LineSeries } from './LineSeries';
import { useChartLayout } from './useChartLayout';

const HEIGHT = 36;
const MIN_WIDTH = 32;
const MIN_VALUE_SPAN = 0.5;

interface Props {
  range: DateRange;
  points: DatedValue[];
  color: ColorName;
}

/** The line of a `LineChart` alone, as a decoration that takes the remaining width of a row. */
export function Sparkline({ range, points, color }: Props) {
  const layout = useChartLayout({ height: HEIGHT, hasXAxis: false, hasYAxis: false });

  const values = points.map(point => point.value);
  const getX = createDateScale(range, layout.plotWidth);
  const getY = scaleLinear(getValueExtent(values, MIN_VALUE_SPAN), [
    HEIGHT - LINE_INSET,
    LINE_INSET,
  ]);
  const positions = points.map(({ date, value }) => ({ x: getX(date), y: getY(value) }));

  return (
    <View aria-hidden onLayout={layout.onLayout} style={styles.sparkline}>
      {layout.width >= MIN_WIDTH && (
        <LineSeries
          layout={layout}
          color={color}
          mainLine={positions}
          endMarker={positions.at(-1)}
          isCompact
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sparkline: { flex: 1, height: HEIGHT, pointerEvents: 'none' },
});
