import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, colors, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';

interface Props {
  title: string;
  tint: ColorName;
  caption: string;
  onPress: () => void;
  children: ReactNode;
}

/** One of the two half-width cards on Today. */
export function SummaryCard({ title, tint, caption, onPress, children }: Props) {
  return (
    <Card tint={tint} onPress={onPress} style={styles.card}>
      <View style={styles.titleRow}>
        <AppText variant="label" color="textSecondary">
          {title}
        </AppText>
        <ChevronRight size={18} color={colors.textTertiary} />
      </View>
      <View style={styles.content}>{children}</View>
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  content: { flexGrow: 1, gap: 3 },
});
