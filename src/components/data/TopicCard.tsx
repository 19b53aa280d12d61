import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconTile } from '../IconTile';

interface Props {
  icon: LucideIcon;
  color: ColorName;
  title: string;
  children: ReactNode;
}

/** One titled section of a page of text. */
export function TopicCard({ icon, color, title, children }: Props) {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={icon} color={color} size={30} />
        <AppText role="heading" variant="subheading" style={styles.title}>
          {title}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.betweenCards },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
