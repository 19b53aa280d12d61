import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';
import { type ColorName, colors } from '../theme';

interface Props {
  tint: ColorName | 'hero';
}

export const CardGradient = memo(function CardGradientView({ tint }: Props) {
  const fillId = useId();
  const glowId = useId();
  const isHero = tint === 'hero';
  const glowColor = colors[isHero ? 'primary' : tint];

  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={fillId} x1="0.1" y1="0" x2="0.9" y2="1">
            <Stop offset="0" stopColor={colors.heroStart} />
            <Stop offset="1" stopColor={colors.heroEnd} />
          </LinearGradient>
          <RadialGradient
            id={glowId}
            cx="0"
            cy="0"
            r={isHero ? 62 : 85}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset="0" stopColor={glowColor} stopOpacity={isHero ? 0.24 : 0.17} />
            <Stop offset="1" stopColor={glowColor} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        {isHero && <Rect width="100" height="100" fill={`url(#${fillId})`} />}
        <Rect width="100" height="100" fill={`url(#${glowId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
