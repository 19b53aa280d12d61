import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { clamp } from '../utils/math';

/** Animates from 0 to `fraction`, clamped to 1. With Reduce Motion, `withTiming` jumps there. */
export function useAnimatedFraction(fraction: number): SharedValue<number> {
  const animatedFraction = useSharedValue(0);

  useEffect(() => {
    const timing = { duration: 600, easing: Easing.out(Easing.cubic) };
    animatedFraction.set(withTiming(clamp(fraction, 0, 1), timing));
  }, [animatedFraction, fraction]);

  return animatedFraction;
}
