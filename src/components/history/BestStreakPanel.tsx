import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatDateRange } from '../../i18n/formatDates';
import { formatNumber } from '../../i18n/formatNumbers';
import { useGetBestStreakQuery } from '../../store/endpoints/historyEndpoints';
import { useToday } from '../../store/hooks';
import { InsightPanel } from './InsightPanel';
import { InsightValue } from './InsightValue';

export function BestStreakPanel() {
  const { t } = useTranslation();
  const today = useToday();
  const isFocused = useIsFocused();
  const streakQuery = useGetBestStreakQuery(undefined, { skip: !isFocused });
  const streak = streakQuery.data;

  return (
    <InsightPanel
      title={t('history.insights.panels.bestStreak')}
      tint="food"
      query={streakQuery}
      requirement={t('history.insights.noStreak')}
    >
      {streak && (
        <InsightValue
          value={formatNumber(streak.dayCount)}
          unit={t('history.insights.dayUnit', { count: streak.dayCount })}
          caption={formatDateRange(streak, today)}
        />
      )}
    </InsightPanel>
  );
}
