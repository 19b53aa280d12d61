import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HistoryMetric } from '../../domain/history';
import { getTint, spacing } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { COLOR_BY_METRIC } from './metricColors';

const BAR_HEIGHTS = [28, 50, 38, 70, 54, 86, 62];

interface Props {
  metric: HistoryMetric;
  /** Whether another metric has records. */
  hasAnyRecord: boolean;
}

export function EmptyHistoryCard({ metric, hasAnyRecord }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subject = metric === 'steps' && !hasAnyRecord ? 'all' : metric;

  const illustration = (
    <View aria-hidden style={styles.bars}>
      {BAR_HEIGHTS.map((height, index) => {
        const backgroundColor = getTint(COLOR_BY_METRIC[metric], 0.1 + index * 0.04);
        return <View key={height} style={[styles.bar, { height, backgroundColor }]} />;
      })}
    </View>
  );

  return (
    <Card isLarge>
      <EmptyState
        illustration={illustration}
        title={t(`history.empty.${subject}.title`)}
        message={t(`history.empty.${subject}.message`)}
      >
        {subject !== 'steps' && (
          <Button
            label={t(subject === 'burned' ? 'activity.addWorkout' : 'today.addMeal')}
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate(subject === 'burned' ? 'WorkoutForm' : 'AddMeal')}
          />
        )}
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  bar: { width: 23, borderRadius: 7 },
});
