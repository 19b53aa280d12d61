import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { type ColorName, colors, getTint, radius, spacing } from '../theme';
import { AppText } from './AppText';

interface Props {
  message: string;
  color?: ColorName;
  icon?: LucideIcon;
}

/** An inline message, by default an error, that screen readers announce when it appears. */
export function Notice({ message, color = 'error', icon: Icon = CircleAlert }: Props) {
  useAnnouncement(message);

  return (
    <View
      accessible
      role="alert"
      style={[styles.notice, { backgroundColor: getTint(color, 0.12) }]}
    >
      <Icon size={18} color={colors[color]} />
      <AppText variant="caption" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    borderRadius: radius.field,
  },
  message: { flex: 1 },
});
