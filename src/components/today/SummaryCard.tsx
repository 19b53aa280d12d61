import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { type ColorName, colors, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';

const MIN_WIDTH = 130;

interface Props {
  title: string;
  tint: ColorName;
  caption: string;
  onPress: () => void;
  children: ReactNode;
}

/** One of the two half-width cards on Today. With large text, each takes a row. */
export function SummaryCard({ title, tint, caption, onPress, children }: Props) {
  const flexBasis = MIN_WIDTH * useFontScale();

  return (
    <Card tint={tint} onPress={onPress} style={[styles.card, { flexBasis }]}>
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
  card: { flexGrow: 1, gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  content: { flexGrow: 1, gap: 3 },
});
