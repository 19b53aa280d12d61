import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Rect } from 'react-native-svg';
import { useAnimatedFraction } from '../../hooks/useAnimatedFraction';
import { colors } from '../../theme';

const SIZE = 210;
const PIECE_COUNT = 20;
const PIECE_COLORS = [colors.primary, colors.achievement, colors.food, colors.coach, colors.weight];

interface Props {
  children: ReactNode;
}

/** Confetti that bursts from behind a medal. */
export function BadgeBurst({ children }: Props) {
  const progress = useAnimatedFraction(1);
  const burstStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: progress.get() }, { rotate: `${progress.get() * 45}deg` }],
  }));

  return (
    <View style={styles.container}>
      <Animated.View aria-hidden style={[styles.burst, burstStyle]}>
        <Svg width={SIZE} height={SIZE} viewBox="-50 -50 100 100">
          <Circle r={35} fill={colors.achievement} fillOpacity={0.08} />
          {Array.from({ length: PIECE_COUNT }, (_, index) => (
            <Rect
              key={index}
              y={index % 2 === 0 ? 38 : 45}
              width={2}
              height={index % 2 === 0 ? 6 : 2}
              rx={1}
              fill={PIECE_COLORS[index % PIECE_COLORS.length]}
              transform={`rotate(${(index * 360) / PIECE_COUNT})`}
            />
          ))}
        </Svg>
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  burst: { position: 'absolute' },
});
