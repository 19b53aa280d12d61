import { StyleSheet, View } from 'react-native';
import { colors } from '../theme';
import { AppText } from './AppText';
import { Metric } from './Metric';

interface Props {
  metrics: { label: string; value: string; unit?: string }[];
}

export function MetricRow({ metrics }: Props) {
  return (
    <View style={styles.row}>
      {metrics.map(({ label, value, unit }, index) => (
        <View key={label} accessible style={[styles.column, index > 0 && styles.dividedColumn]}>
          <Metric value={value} unit={unit} variant="heading" />
          <AppText variant="caption" color="textTertiary" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignSelf: 'stretch' },
  column: { flex: 1, alignItems: 'center' },
  dividedColumn: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
