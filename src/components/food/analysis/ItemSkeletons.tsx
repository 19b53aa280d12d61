import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../../theme';
import { ListCard } from '../../ListCard';

const NAME_WIDTHS = ['46%', '34%', '40%'] as const;

export function ItemSkeletons() {
  return (
    <ListCard>
      {NAME_WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <View style={[styles.bar, { width }]} />
          <View style={styles.bar} />
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', paddingVertical: 20 },
  bar: { width: 52, height: 12, borderRadius: radius.pill, backgroundColor: colors.surfaceVariant },
});
