import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  formatDate,
  formatDateRange,
  formatRelativeDate,
  formatShortDate,
} from '../../i18n/formatDates';
import { formatWeight } from '../../i18n/formatNumbers';
import { formatWeightChange } from '../../i18n/formatWeightChange';
import type { WeightChart } from '../../services/weight/getWeightChart';
import { useIsPremium, useProfile, useToday } from '../../store/hooks';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { PeriodPager } from '../PeriodPager';
import { Pill } from '../Pill';
import { WeightIllustration } from './WeightIllustration';
import { WeightLineChart } from './WeightLineChart';
import { WeightMetric } from './WeightMetric';

interface Props {
  chart: WeightChart;
  onPageChange: (pageIndex: number) => void;
}

export function WeightChartCard({ chart, onPageChange }: Props) {
  const { t } = useTranslation();
  const { weightUnit } = useProfile();
  const today = useToday();
  const isPremium = useIsPremium();

  const { period, range, trendKg, previousPageIndex, nextPageIndex } = chart;
  const lastPoint = chart.points.at(-1);
  const change = formatWeightChange(chart.changeWeights, weightUnit);

  function formatCaption(date: string): string {
    return isPremium && trendKg !== null
      ? t('weight.chart.dateAndTrend', { date, trend: formatWeight(trendKg, weightUnit) })
      : date;
  }

  return (
    <Card tint="weight" isLarge style={styles.card}>
      {period === 'all' ? (
        <AppText variant="bodyStrong" align="center" style={styles.allTimeLabel}>
          {t('weight.chart.since', { date: formatShortDate(range.startDate, today) })}
        </AppText>
      ) : (
        <PeriodPager
          label={
            period === 'day'
              ? formatDate(range.endDate, 'shortWeekdayMonthDay')
              : formatDateRange(range, today)
          }
          hasPrevious={previousPageIndex !== null}
          hasNext={nextPageIndex !== null}
          onPage={direction =>
            onPageChange((direction === -1 ? previousPageIndex : nextPageIndex) ?? 0)
          }
        />
      )}
      {lastPoint ? (
        <>
          <View style={styles.headline}>
            <WeightMetric kg={lastPoint.kg} variant="largeTitle" />
            {change !== null && <Pill label={change} color="weight" />}
          </View>
          <AppText variant="caption" color="textTertiary" style={styles.caption}>
            {formatCaption(formatRelativeDate(lastPoint.date, today))}
          </AppText>
          <WeightLineChart chart={chart} />
        </>
      ) : (
        <EmptyState
          illustration={<WeightIllustration />}
          title={t('weight.noEntries')}
          message={t('weight.chart.emptyMessage')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // As high without a chart as with one, so that paging does not move the list below.
  card: { minHeight: 324, paddingTop: 2 },
  allTimeLabel: { paddingVertical: spacing.md },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  caption: { marginBottom: spacing.md },
});
