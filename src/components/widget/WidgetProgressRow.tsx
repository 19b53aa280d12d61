import { StyleSheet, View } from 'react-native';
import { type ColorName, spacing } from '../../theme';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';

interface Props {
  label: string;
  valueText: string;
  fraction: number;
  color: ColorName;
}

export function WidgetProgressRow({ label, valueText, fraction, color }: Props) {
  return (
    <View accessible style={styles.row}>
      <View style={styles.labels}>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="caption" style={styles.value}>
          {valueText}
        </AppText>
      </View>
      <ProgressBar fraction={fraction} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', gap: 5 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  value: { fontWeight: '700' },
});
