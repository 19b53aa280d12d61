import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { type ColorName, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconTile } from '../IconTile';

interface Props {
  icon: LucideIcon;
  /** Without it, the card has the hero gradient. */
  color?: ColorName;
  title: string;
  message: string;
}

/** The first card of a screen, which says what the screen is about. */
export function IntroCard({ icon, color, title, message }: Props) {
  return (
    <Card isLarge tint={color ?? 'hero'} style={styles.card}>
      <IconTile icon={icon} color={color ?? 'primary'} size={48} />
      <View style={styles.text}>
        <AppText role="heading" variant="subheading" numberOfLines={3}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.insideCard,
    padding: spacing.lg,
  },
  text: { flex: 1, gap: spacing.xs },
});
