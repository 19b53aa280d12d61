import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { type ColorName, colors, spacing } from '../../theme';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { SegmentedControl } from '../SegmentedControl';

interface Props<Value> {
  title: string;
  subtitle: string;
  icon: LucideIcon;
  color: ColorName;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function UnitCard<const Value>({
  title,
  subtitle,
  icon,
  color,
  ...controlProps
}: Props<Value>) {
  return (
    <Card style={styles.card}>
      <ListRow leading={<IconTile icon={icon} color={color} />} title={title} subtitle={subtitle} />
      <SegmentedControl label={title} style={styles.control} {...controlProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  control: { backgroundColor: colors.background },
});
