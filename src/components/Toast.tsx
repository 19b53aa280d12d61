import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { ToastOptions } from '../hooks/useToast';
import { colors, radius, sizes, spacing } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 72;

interface Props extends ToastOptions {
  onDismiss: () => void;
}

export function Toast({ message, action, onDismiss }: Props) {
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  return (
    <View role="status" style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <AppText numberOfLines={3} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <AppPressable
          style={styles.action}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        >
          <AppText variant="bodyStrong" color="primary">
            {action.label}
          </AppText>
        </AppPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.screenEdge,
    right: spacing.screenEdge,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.surfaceSelected,
    boxShadow: `0 6px 24px ${colors.backdrop}`,
    pointerEvents: 'box-none',
  },
  message: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    pointerEvents: 'none',
  },
  action: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: spacing.lg },
});
