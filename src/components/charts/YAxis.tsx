import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { type ColorName, colors } from '../../theme';
import { AxisLabel } from './AxisLabel';
import { formatCompactTick } from './ticks';
import type { ChartLayout } from './useChartLayout';

const MIN_LABEL_DISTANCE = 14;
const TITLE_OFFSET = 10;

/** A dashed line across the plot, for a goal or a target. */
export interface ReferenceLine {
  value: number;
  color: ColorName;
  title?: string;
}

interface Props {
  layout: ChartLayout;
  ticks: number[];
  getY: (value: number) => number;
  referenceLine?: ReferenceLine;
  formatTick?: (value: number) => string;
}

export function YAxis({
  layout,
  ticks,
  getY,
  referenceLine,
  formatTick = formatCompactTick,
}: Props) {
  const { width, height, plotWidth } = layout;
  const labelledTicks = ticks.filter(
    tick =>
      !referenceLine || Math.abs(getY(tick) - getY(referenceLine.value)) >= MIN_LABEL_DISTANCE,
  );
  const getLineProps = (value: number) => ({ x2: plotWidth, y1: getY(value), y2: getY(value) });
  const getLabelProps = (value: number) => ({ text: formatTick(value), x: width, y: getY(value) });

  return (
    <>
      <Svg width={plotWidth} height={height} style={styles.grid}>
        {ticks.map(tick => (
          <Line key={tick} {...getLineProps(tick)} stroke={colors.border} />
        ))}
        {referenceLine && (
          <Line
            {...getLineProps(referenceLine.value)}
            stroke={colors[referenceLine.color]}
            strokeWidth={1.25}
            strokeDasharray={[4, 4]}
          />
        )}
      </Svg>
      {labelledTicks.map(tick => (
        <AxisLabel key={tick} {...getLabelProps(tick)} align="right" />
      ))}
      {referenceLine && (
        <AxisLabel
          {...getLabelProps(referenceLine.value)}
          align="right"
          color={referenceLine.color}
        />
      )}
      {referenceLine?.title !== undefined && (
        <AxisLabel
          text={referenceLine.title}
          x={0}
          y={getY(referenceLine.value) - TITLE_OFFSET}
          align="left"
          color={referenceLine.color}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { position: 'absolute' },
});
