import Svg, { Circle, Line, Path } from 'react-native-svg';
import { colors } from '../../theme';

/** The outline of a weight chart, for the states without one. */
export function WeightIllustration() {
  return (
    <Svg width={220} height={96}>
      <Path
        d="M16 18C44 18 48 40 74 40S104 30 126 38 160 66 204 70"
        fill="none"
        stroke={colors.weight}
        strokeOpacity={0.6}
        strokeWidth={3}
        strokeLinecap="round"
        strokeDasharray={[0.1, 8]}
      />
      <Line
        x2={220}
        y1={88}
        y2={88}
        stroke={colors.primary}
        strokeOpacity={0.5}
        strokeDasharray={[4, 4]}
      />
      <Circle cx={16} cy={18} r={15} fill={colors.weight} fillOpacity={0.18} />
      <Circle
        cx={16}
        cy={18}
        r={6}
        fill={colors.textPrimary}
        stroke={colors.weight}
        strokeWidth={3}
      />
    </Svg>
  );
}
