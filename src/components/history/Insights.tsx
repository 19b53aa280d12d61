import { useIsFocused } from '@react-navigation/native';
import type { HistoryMetric } from '../../domain/history';
import { useGetMetricInsightsQuery } from '../../store/endpoints/historyEndpoints';
import { useToday } from '../../store/hooks';
import { AveragePanel } from './AveragePanel';
import { BestStreakPanel } from './BestStreakPanel';
import { PanelRow } from './PanelRow';
import { WeekdayPatternPanel } from './WeekdayPatternPanel';
import { WeightTrendPanel } from './WeightTrendPanel';

interface Props {
  metric: HistoryMetric;
}

export function Insights({ metric }: Props) {
  const today = useToday();
  const isFocused = useIsFocused();
  const insightsQuery = useGetMetricInsightsQuery({ metric, today }, { skip: !isFocused });

  return (
    <>
      <PanelRow>
        <AveragePanel query={insightsQuery} />
        <BestStreakPanel />
      </PanelRow>
      <PanelRow>
        <WeekdayPatternPanel query={insightsQuery} />
        <WeightTrendPanel />
      </PanelRow>
    </>
  );
}
