import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { listDates } from '../../domain/dates';
import { calculateWorkoutTotals, MINUTES_PER_HOUR, type WorkoutWeek } from '../../domain/workouts';
import { formatDate } from '../../i18n/formatDates';
import { formatDistanceValue, formatNumber } from '../../i18n/formatNumbers';
import { formatMinutes } from '../../i18n/formatWorkouts';
import { useProfile, useToday } from '../../store/hooks';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { BarChart } from '../charts/BarChart';
import { MetricRow } from '../MetricRow';

const CHART_HEIGHT = 112;
const TICK_UNIT_MIN = 30;

interface Props {
  week: WorkoutWeek;
}

export function WeekSummaryCard({ week: { range, workouts } }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const { distanceUnit } = useProfile();
  const { durationMin, distanceKm, kcal } = calculateWorkoutTotals(workouts);

  const bars = listDates(range).map(date => {
    const dayTotals = calculateWorkoutTotals(workouts.filter(workout => workout.date === date));
    const isRestDay = dayTotals.durationMin === 0;
    return {
      title: formatDate(date, 'shortWeekdayMonthDay'),
      value: isRestDay && date > today ? null : dayTotals.durationMin,
      axisLabel: formatDate(date, 'shortWeekday'),
      isLabelHighlighted: date === today,
      isDimmed: isRestDay,
    };
  });

  function formatTick(minuteCount: number): string {
    const hourCount = minuteCount / MINUTES_PER_HOUR;
    return hourCount >= 1 ? t('activity.hours', { hourCount }) : formatNumber(minuteCount);
  }

  return (
    <Card tint="hero" style={styles.card}>
      <AppText role="heading" variant="label" color="primary">
        {t('activity.thisWeek')}
      </AppText>
      <MetricRow
        metrics={[
          { label: t('activity.duration'), value: formatNumber(durationMin), unit: t('units.min') },
          {
            label: t('activity.distance'),
            value: formatDistanceValue(distanceKm, distanceUnit),
            unit: t(`units.${distanceUnit}`),
          },
          { label: t('activity.burned'), value: formatNumber(kcal), unit: t('units.kcal') },
        ]}
      />
      <BarChart
        bars={bars}
        summary={t('activity.chartSummary', { duration: formatMinutes(durationMin) })}
        formatValue={formatMinutes}
        formatTick={formatTick}
        tickUnit={TICK_UNIT_MIN}
        height={CHART_HEIGHT}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
