import { useTranslation } from 'react-i18next';
import { findHighest } from '../../domain/history';
import { formatDate } from '../../i18n/formatDates';
import { formatMetricValue } from '../../i18n/formatHistory';
import {
  type MetricInsights,
  MIN_PATTERN_DAY_COUNT,
} from '../../services/history/getMetricInsights';
import { BarChart } from '../charts/BarChart';
import { InsightPanel } from './InsightPanel';

const CHART_HEIGHT = 60;

interface Props {
  query: { data?: MetricInsights; isError: boolean };
}

export function WeekdayPatternPanel({ query }: Props) {
  const { t } = useTranslation();
  const insights = query.data;
  const bars = (insights?.weekdayAverages ?? []).map(({ date, average }) => ({
    title: formatDate(date, 'weekday'),
    value: average,
    axisLabel: formatDate(date, 'weekdayInitial'),
  }));
  const highestBar = findHighest(bars);

  return (
    <InsightPanel
      title={t('history.insights.panels.weekdayPattern')}
      tint="achievement"
      query={query}
      requirement={t('history.insights.noPattern', { dayCount: MIN_PATTERN_DAY_COUNT })}
    >
      {insights && highestBar && (
        <BarChart
          bars={bars.map(bar => ({
            ...bar,
            isDimmed: bar !== highestBar,
            isLabelHighlighted: bar === highestBar,
          }))}
          summary={t('history.insights.patternSummary', {
            weekday: highestBar.title,
            value: formatMetricValue(insights.metric, highestBar.value ?? 0),
          })}
          formatValue={value => formatMetricValue(insights.metric, value)}
          color="achievement"
          hasYAxis={false}
          height={CHART_HEIGHT}
        />
      )}
    </InsightPanel>
  );
}
