import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, radius } from '../../theme';

const INFINITE_REPEAT_COUNT = -1;

interface Props {
  delayMs: number;
}

export function TypingDot({ delayMs }: Props) {
  const opacity = useSharedValue(1);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(0.3, { duration: 480 });
    opacity.set(withDelay(delayMs, withRepeat(fade, INFINITE_REPEAT_COUNT, true)));
  }, [delayMs, opacity]);

  return <Animated.View style={[styles.dot, opacityStyle]} />;
}

const styles = StyleSheet.create({
  dot: { width: 7, height: 7, borderRadius: radius.pill, backgroundColor: colors.coach },
});
