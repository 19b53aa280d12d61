import { useEffect, useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../../../theme';

const GLOW_HEIGHT = 110;
const SWEEP_DURATION_MS = 2000;

interface Props {
  photoHeight: number;
}

/** Sweeps down its parent. With Reduce Motion, it stays in the middle. */
export function ScanLine({ photoHeight }: Props) {
  const gradientId = useId();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isMotionReduced ? 0.4 : 0);
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: progress.get() * (photoHeight + GLOW_HEIGHT) }],
  }));

  useEffect(() => {
    if (!isMotionReduced) {
      progress.set(withRepeat(withTiming(1, { duration: SWEEP_DURATION_MS }), -1));
    }
  }, [isMotionReduced, progress]);

  return (
    <Animated.View aria-hidden style={[styles.glow, sweepStyle]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.primary} stopOpacity={0} />
            <Stop offset="1" stopColor={colors.primary} stopOpacity={0.45} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  glow: {
    position: 'absolute',
    top: -GLOW_HEIGHT,
    left: 0,
    right: 0,
    height: GLOW_HEIGHT,
    borderBottomWidth: 2,
    borderBottomColor: colors.primary,
  },
});
