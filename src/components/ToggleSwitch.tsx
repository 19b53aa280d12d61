import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, radius, sizes } from '../theme';
import { AppPressable } from './AppPressable';

const THUMB_OFFSET = 20;

interface Props {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function ToggleSwitch({ label, isOn, onChange }: Props) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_OFFSET : 0, { duration: 150 }) }],
  }));

  return (
    <AppPressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.touchTarget}
    >
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colors.neutral },
  activeTrack: { backgroundColor: colors.ringStart },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.textPrimary },
});
