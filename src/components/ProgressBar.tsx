import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedFraction } from '../hooks/useAnimatedFraction';
import { type ColorName, colors, radius } from '../theme';

interface Props {
  fraction: number;
  color?: ColorName;
  height?: number;
}

/** Hidden from screen readers: the text beside a bar states its value. */
export function ProgressBar({ fraction, color = 'primary', height = 8 }: Props) {
  const animatedFraction = useAnimatedFraction(fraction);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));

  return (
    <View aria-hidden style={[styles.track, { height }]}>
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: radius.pill },
});
