import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../theme';
import { IconTile } from '../IconTile';

interface Props {
  children: ReactNode;
  /** An icon button beside the bubble. */
  action?: ReactNode;
}

export function CoachBubble({ children, action }: Props) {
  return (
    <View style={styles.row}>
      <IconTile icon={Sparkles} color="coach" size={28} />
      <View style={styles.bubble}>{children}</View>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  bubble: {
    flexShrink: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.insideCard,
    paddingVertical: 10,
    borderRadius: radius.card,
    borderBottomLeftRadius: 6,
    backgroundColor: colors.surface,
  },
  action: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});
