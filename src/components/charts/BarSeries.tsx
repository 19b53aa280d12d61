import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';
import { useAnimatedFraction } from '../../hooks/useAnimatedFraction';
import { type ColorName, colors } from '../../theme';
import type { ChartLayout } from './useChartLayout';

/** Tells a value of zero from an unknown value, which has no bar. */
const MIN_BAR_HEIGHT = 2;
const MAX_CORNER_RADIUS = 7;
const DIMMED_OPACITY = 0.45;

interface Props {
  layout: ChartLayout;
  /** `x` is the centre of a bar and `y` its top. */
  bars: { key: string; x: number; y: number; isDimmed?: boolean }[];
  barWidth: number;
  color: ColorName;
}

/** The bars grow from the baseline when the series mounts. */
export function BarSeries({ layout: { plotWidth, plotBottom }, bars, barWidth, color }: Props) {
  const progress = useAnimatedFraction(1);
  const growStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: progress.get() }] }));

  return (
    <Animated.View style={[styles.series, growStyle]}>
      <Svg width={plotWidth} height={plotBottom}>
        {bars.map(({ key, x, y, isDimmed }) => {
          const barHeight = Math.max(plotBottom - y, MIN_BAR_HEIGHT);
          return (
            <Rect
              key={key}
              x={x - barWidth / 2}
              y={plotBottom - barHeight}
              width={barWidth}
              height={barHeight}
              rx={Math.min(barWidth / 3, barHeight / 2, MAX_CORNER_RADIUS)}
              fill={colors[color]}
              fillOpacity={isDimmed ? DIMMED_OPACITY : 1}
            />
          );
        })}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  series: { position: 'absolute', transformOrigin: 'bottom' },
});
