import { useId } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { colors } from '../theme';

interface Props {
  size: number;
}

export function AppLogo({ size }: Props) {
  const gradientId = useId();

  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={colors.logoStart} />
          <Stop offset="1" stopColor={colors.logoEnd} />
        </LinearGradient>
      </Defs>
      <Rect width="100" height="100" rx="23" fill={`url(#${gradientId})`} />
      <Circle cx="50" cy="50" r="31" fill="none" stroke={colors.track} strokeWidth="9" />
      <Path
        d="M50 19a31 31 0 1 1-29.5 21.4"
        fill="none"
        stroke={colors.primary}
        strokeWidth="9"
        strokeLinecap="round"
      />
      <Path d="M37 63c-2-17 9-27 27-26 1 18-10 28-27 26z" fill={colors.ringEnd} />
      <Path d="M37 63l16-15" stroke={colors.heroEnd} strokeWidth="2.6" strokeLinecap="round" />
    </Svg>
  );
}
