import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../hooks/useFontScale';
import { colors } from '../theme';
import { AppText } from './AppText';
import { Metric } from './Metric';

const MIN_COLUMN_WIDTH = 80;

interface Props {
  metrics: { label: string; value: string; unit?: string }[];
}

export function MetricRow({ metrics }: Props) {
  const flexBasis = MIN_COLUMN_WIDTH * useFontScale();

  return (
    <View style={styles.row}>
      {metrics.map(({ label, value, unit }, index) => (
        <View
          key={label}
          accessible
          style={[styles.column, { flexBasis }, index > 0 && styles.dividedColumn]}
        >
          <Metric value={value} unit={unit} variant="heading" align="center" />
          <AppText variant="caption" color="textTertiary" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'stretch' },
  column: { flexGrow: 1, alignItems: 'center' },
  dividedColumn: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
