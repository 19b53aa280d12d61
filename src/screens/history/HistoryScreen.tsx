import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { EmptyHistoryCard } from '../../components/history/EmptyHistoryCard';
import { Insights } from '../../components/history/Insights';
import { LockedInsights } from '../../components/history/LockedInsights';
import { PeriodCard } from '../../components/history/PeriodCard';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabHeader } from '../../components/TabHeader';
import type { LocalDate } from '../../domain/dates';
import {
  HISTORY_METRICS,
  HISTORY_PERIODS,
  type HistoryMetric,
  type HistoryPeriod,
} from '../../domain/history';
import { useFontScale } from '../../hooks/useFontScale';
import { useGetPeriodHistoryQuery } from '../../store/endpoints/historyEndpoints';
import { useIsPremium, useToday } from '../../store/hooks';
import { spacing } from '../../theme';

const METRIC_CONTROL_WIDTH = 188;

export function HistoryScreen() {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const today = useToday();
  const isFocused = useIsFocused();
  const isPremium = useIsPremium();
  const [metric, setMetric] = useState<HistoryMetric>('steps');
  const [period, setPeriod] = useState<HistoryPeriod>('week');
  // Null follows today, also across midnight.
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const historyQuery = useGetPeriodHistoryQuery(
    { metric, period, date: selectedDate ?? today, today },
    { skip: !isFocused },
  );

  function renderPeriod() {
    const history = historyQuery.data;
    if (history === undefined || historyQuery.isError) {
      return <QueryFallback query={historyQuery} />;
    }
    if (history.firstDate === null) {
      return <EmptyHistoryCard metric={history.metric} hasAnyRecord={history.hasAnyRecord} />;
    }
    return <PeriodCard history={history} onSelectDate={setSelectedDate} />;
  }

  const header = (
    <TabHeader title={t('history.title')}>
      <SegmentedControl
        label={t('history.metric')}
        options={HISTORY_METRICS.map(value => ({ value, label: t(`history.metrics.${value}`) }))}
        value={metric}
        onChange={setMetric}
        variant="neutral"
        style={{
          width: METRIC_CONTROL_WIDTH * fontScale,
          maxWidth: width - 2 * spacing.screenEdge,
        }}
      />
    </TabHeader>
  );

  return (
    <Screen isTab header={header}>
      <SegmentedControl
        label={t('history.period')}
        options={HISTORY_PERIODS.map(value => ({ value, label: t(`history.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      {renderPeriod()}
      <SectionHeader title={t('history.insights.title')} />
      {isPremium ? <Insights metric={metric} /> : <LockedInsights />}
    </Screen>
  );
}
