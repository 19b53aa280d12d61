import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../i18n/formatNumbers';
import { AVERAGE_DAY_COUNT, type MetricInsights } from '../../services/history/getMetricInsights';
import { InsightPanel } from './InsightPanel';
import { InsightValue } from './InsightValue';

interface Props {
  query: { data?: MetricInsights; isError: boolean };
}

export function AveragePanel({ query }: Props) {
  const { t } = useTranslation();
  const insights = query.data;

  return (
    <InsightPanel
      title={t('history.insights.average', { dayCount: AVERAGE_DAY_COUNT })}
      tint="primary"
      query={query}
      requirement={t('history.insights.noAverage')}
    >
      {insights && insights.dailyAverage !== null && (
        <InsightValue
          value={formatNumber(insights.dailyAverage)}
          caption={t(`history.insights.averageUnits.${insights.metric}`)}
        />
      )}
    </InsightPanel>
  );
}
