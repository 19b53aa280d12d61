import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useAnimatedFraction } from '../hooks/useAnimatedFraction';
import { type ColorName, colors } from '../theme';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const MILESTONE_FRACTIONS = [0.25, 0.5, 0.75];

interface Props {
  fraction: number;
  size: number;
  strokeWidth: number;
  /** Without it, the ring has the mint gradient. */
  color?: ColorName;
  hasMilestones?: boolean;
  /** Centred inside the ring. */
  children?: ReactNode;
}

export function GoalRing({
  fraction,
  size,
  strokeWidth,
  color,
  hasMilestones = false,
  children,
}: Props) {
  const gradientId = useId();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const buildHalfCircle = (y: number) => `A ${radius} ${radius} 0 0 1 ${center} ${y}`;
  const clockwisePath = `M ${center} ${center - radius} ${buildHalfCircle(center + radius)} ${buildHalfCircle(center - radius)}`;

  const animatedFraction = useAnimatedFraction(fraction);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
  }));

  return (
    <View style={{ width: size, height: size }}>
      <Svg width={size} height={size}>
        <Defs>
          <LinearGradient id={gradientId} x1="1" y1="0" x2="0" y2="0">
            <Stop offset="0" stopColor={colors[color ?? 'ringStart']} />
            <Stop offset="1" stopColor={colors[color ?? 'ringEnd']} />
          </LinearGradient>
        </Defs>
        <Circle
          cx={center}
          cy={center}
          r={radius}
          fill="none"
          stroke={colors.track}
          strokeWidth={strokeWidth}
        />
        {fraction > 0 && (
          <AnimatedPath
            d={clockwisePath}
            fill="none"
            stroke={`url(#${gradientId})`}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        )}
        {hasMilestones &&
          MILESTONE_FRACTIONS.map(milestone => (
            <Circle
              key={milestone}
              cx={center + radius * Math.sin(2 * Math.PI * milestone)}
              cy={center - radius * Math.cos(2 * Math.PI * milestone)}
              r={2.5}
              fill={fraction >= milestone ? colors.onPrimary : colors.textSecondary}
              fillOpacity={0.45}
            />
          ))}
      </Svg>
      <View style={[styles.content, { padding: strokeWidth }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
