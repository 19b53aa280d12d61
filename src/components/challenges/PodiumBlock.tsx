import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { formatNumber } from '../../i18n/formatNumbers';
import { colors, radius } from '../../theme';
import { AppText } from '../AppText';

const FIRST_RANK_HEIGHT = 88;
const HEIGHT_STEP = 21;

interface Props {
  /** 1, 2 or 3. */
  rank: number;
}

export function PodiumBlock({ rank }: Props) {
  const gradientId = useId();
  const color = rank === 1 ? 'achievement' : 'textSecondary';

  return (
    <View style={[styles.block, { minHeight: FIRST_RANK_HEIGHT - (rank - 1) * HEIGHT_STEP }]}>
      <View style={styles.gradient}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors[color]} stopOpacity={rank === 1 ? 0.32 : 0.18} />
              <Stop offset="1" stopColor={colors[color]} stopOpacity={0.02} />
            </LinearGradient>
          </Defs>
          <Rect width="100" height="100" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <AppText variant="metric" color={color}>
        {formatNumber(rank)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderTopLeftRadius: radius.field,
    borderTopRightRadius: radius.field,
  },
  gradient: { position: 'absolute', inset: 0 },
});
