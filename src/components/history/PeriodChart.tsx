import { useTranslation } from 'react-i18next';
import { findHighest, sumValues } from '../../domain/history';
import { useDependencies } from '../../hooks/useDependencies';
import { formatMetricValue, formatPeriod } from '../../i18n/formatHistory';
import type { PeriodHistory } from '../../services/history/getPeriodHistory';
import { useToday } from '../../store/hooks';
import { BarChart } from '../charts/BarChart';
import { COLOR_BY_METRIC } from './metricColors';
import { createDailyBars, createHourlyBars } from './periodBars';

const CHART_HEIGHT = 176;

interface Props {
  history: PeriodHistory;
}

export function PeriodChart({ history }: Props) {
  const { t } = useTranslation();
  const { locale } = useDependencies();
  const today = useToday();
  const { metric, period, range, days, hourlyValues, dailyGoal } = history;

  const bars = hourlyValues
    ? createHourlyBars(hourlyValues, locale.uses24HourClock())
    : createDailyBars(history, today);
  const highestBar = findHighest(bars);
  const goal = period === 'day' ? undefined : (dailyGoal ?? undefined);
  const names = {
    metric: t(`history.metrics.${metric}`),
    period: formatPeriod(period, range, today),
  };
  const summary = highestBar?.value
    ? t('history.chartSummary', {
        ...names,
        total: formatMetricValue(metric, sumValues(days)),
        title: highestBar.title,
        value: formatMetricValue(metric, highestBar.value),
      })
    : t('history.emptyChartSummary', names);

  return (
    <BarChart
      bars={bars}
      summary={summary}
      formatValue={value => formatMetricValue(metric, value)}
      color={COLOR_BY_METRIC[metric]}
      goal={goal}
      hasYAxis={days.length > 0 || goal !== undefined}
      height={CHART_HEIGHT}
    />
  );
}
