import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import Mountain from 'lucide-react-native/icons/mountain';
import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import type { BadgeCode } from '../../domain/badges';
import { colors } from '../../theme';

const APPEARANCES = {
  firstGoal: { Icon: Target, color: colors.primary },
  streak7: { Icon: Flame, color: colors.food },
  firstWin: { Icon: Trophy, color: colors.achievement },
  streak30: { Icon: CalendarCheck, color: colors.coach },
  week100k: { Icon: Mountain, color: colors.ringEnd },
  targetWeight: { Icon: Flag, color: colors.weight },
};

interface Props {
  code: BadgeCode;
  isEarned: boolean;
  size: number;
}

export function BadgeMedal({ code, isEarned, size }: Props) {
  const { Icon, color } = APPEARANCES[code];
  const fill = isEarned ? color : colors.surfaceSelected;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Polygon
          points="50,3 91,26.5 91,73.5 50,97 9,73.5 9,26.5"
          fill={fill}
          stroke={fill}
          strokeWidth={5}
          strokeLinejoin="round"
        />
        <Polygon
          points="50,13 82,31.5 82,68.5 50,87 18,68.5 18,31.5"
          fill={colors.textPrimary}
          fillOpacity={isEarned ? 0.22 : 0.02}
          stroke={colors.onPrimary}
          strokeOpacity={0.2}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={styles.icon}>
        <Icon size={size * 0.38} color={isEarned ? colors.onPrimary : colors.textTertiary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
