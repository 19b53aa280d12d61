import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActiveChallengeCard } from '../../components/challenges/ActiveChallengeCard';
import { Notice } from '../../components/Notice';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { EatenSummaryCard } from '../../components/today/EatenSummaryCard';
import { QuickActions } from '../../components/today/QuickActions';
import { StepsCard } from '../../components/today/StepsCard';
import { StepsOffCard } from '../../components/today/StepsOffCard';
import { TodayHeader } from '../../components/today/TodayHeader';
import { WeightSummaryCard } from '../../components/weight/WeightSummaryCard';
import { useDependencies } from '../../hooks/useDependencies';
import { useGetTodaySummaryQuery } from '../../store/endpoints/stepEndpoints';
import { useAppSelector, useIsPremium, useToday } from '../../store/hooks';
import { spacing } from '../../theme';

export function TodayScreen() {
  const { t } = useTranslation();
  const { AdSlot } = useDependencies();
  const today = useToday();
  const isFocused = useIsFocused();
  const isPremium = useIsPremium();
  const sourceStatus = useAppSelector(state => state.steps.sourceStatus);
  const hasSyncFailed = useAppSelector(state => state.steps.hasSyncFailed);
  // A skipped query keeps its last data, and a step sync does not render it again.
  const summaryQuery = useGetTodaySummaryQuery(today, { skip: !isFocused });
  const summary = summaryQuery.data;

  return (
    <Screen isTab header={<TodayHeader />}>
      {hasSyncFailed && <Notice message={t('today.syncFailed')} />}
      {summary ? (
        <>
          {sourceStatus === 'granted' ? (
            <StepsCard summary={summary} />
          ) : (
            <StepsOffCard status={sourceStatus} activeKcal={summary.activeKcal} />
          )}
          <QuickActions />
          <View style={styles.summaryRow}>
            <EatenSummaryCard eatenKcal={summary.eatenKcal} />
            <WeightSummaryCard />
          </View>
          <ActiveChallengeCard />
          {!isPremium && <AdSlot />}
        </>
      ) : (
        <QueryFallback query={summaryQuery} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summaryRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.betweenCards },
});
