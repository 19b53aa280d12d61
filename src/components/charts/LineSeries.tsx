import { area, curveMonotoneX, line } from 'd3-shape';
import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useAnimatedFraction } from '../../hooks/useAnimatedFraction';
import { type ColorName, colors } from '../../theme';
import type { ChartLayout } from './useChartLayout';

interface Position {
  x: number;
  y: number;
}

const getX = (position: Position) => position.x;
const getY = (position: Position) => position.y;
const createLinePath = line(getX, getY).curve(curveMonotoneX);

interface Props {
  layout: ChartLayout;
  color: ColorName;
  mainLine: Position[];
  /** A thin line behind the main line. The dots then take its colour. */
  secondaryLine?: Position[];
  dots?: Position[];
  endMarker?: Position;
  /** Thinner, and without the fill below the line. */
  isCompact?: boolean;
}

/** The series fades in when it mounts. */
export function LineSeries({
  layout,
  color,
  mainLine,
  secondaryLine,
  dots = [],
  endMarker,
  isCompact = false,
}: Props) {
  const gradientId = useId();
  const progress = useAnimatedFraction(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const createAreaPath = area(getX, layout.plotBottom, getY).curve(curveMonotoneX);
  const dotProps = secondaryLine
    ? { r: 2.25, fill: colors.textTertiary }
    : { r: 3.25, fill: colors[color] };

  return (
    <Animated.View style={[styles.series, fadeStyle]}>
      <Svg width={layout.plotWidth} height={layout.height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors[color]} stopOpacity={0.3} />
            <Stop offset="1" stopColor={colors[color]} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {!isCompact && <Path d={createAreaPath(mainLine) ?? ''} fill={`url(#${gradientId})`} />}
        {secondaryLine && (
          <Path d={createLinePath(secondaryLine) ?? ''} fill="none" stroke={colors.neutral} />
        )}
        <Path
          d={createLinePath(mainLine) ?? ''}
          fill="none"
          stroke={colors[color]}
          strokeWidth={isCompact ? 2 : 2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {dots.map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} {...dotProps} />
        ))}
        {endMarker && (
          <Circle
            cx={endMarker.x}
            cy={endMarker.y}
            r={isCompact ? 3 : 5}
            fill={colors.textPrimary}
            stroke={colors[color]}
            strokeWidth={isCompact ? 0 : 3}
          />
        )}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  series: { position: 'absolute' },
});
