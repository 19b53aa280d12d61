import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { type ColorName, colors, getTint } from '../theme';

interface Props {
  icon: LucideIcon;
  color: ColorName;
  size?: number;
}

export function IconTile({ icon: Icon, color, size = 40 }: Props) {
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: getTint(color) },
      ]}
    >
      <Icon size={Math.round(size * 0.52)} color={colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
