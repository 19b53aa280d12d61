import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type LocalDate, shiftDate } from '../../domain/dates';
import { getPeriodRange, sumValues } from '../../domain/history';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { formatMetricUnit, formatPeriod } from '../../i18n/formatHistory';
import { formatNumber } from '../../i18n/formatNumbers';
import type { PeriodHistory } from '../../services/history/getPeriodHistory';
import { useProfile, useToday } from '../../store/hooks';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Metric } from '../Metric';
import { PeriodPager } from '../PeriodPager';
import { TextLink } from '../TextLink';
import { ChangePill } from './ChangePill';
import { describePeriod } from './describePeriod';
import { PeriodChart } from './PeriodChart';

interface Props {
  history: PeriodHistory;
  /** Receives the last date of a past period, or null for the current period. */
  onSelectDate: (date: LocalDate | null) => void;
}

export function PeriodCard({ history, onSelectDate }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const profile = useProfile();
  const isNarrowScreen = useIsNarrowScreen();
  const { metric, period, range, days, changeFraction, firstDate } = history;
  const total = sumValues(days);
  const isCurrentPeriod = range.endDate >= today;

  function selectAdjacentPeriod(direction: -1 | 1) {
    const adjacentDate = shiftDate(direction === 1 ? range.endDate : range.startDate, direction);
    const { endDate } = getPeriodRange(period, adjacentDate, profile.weekStartDay);
    onSelectDate(endDate < today ? endDate : null);
  }

  const changePill = changeFraction !== null && (
    <ChangePill changeFraction={changeFraction} period={period} isCurrentPeriod={isCurrentPeriod} />
  );

  return (
    <Card isLarge style={styles.card}>
      <PeriodPager
        label={formatPeriod(period, range, today)}
        hasPrevious={firstDate !== null && firstDate < range.startDate}
        hasNext={!isCurrentPeriod}
        onPage={selectAdjacentPeriod}
      />
      <View style={styles.content}>
        <View style={styles.totalRow}>
          <Metric
            value={formatNumber(total)}
            unit={formatMetricUnit(metric, total)}
            variant="largeTitle"
          />
          {!isNarrowScreen && changePill}
        </View>
        <AppText variant="caption" color="textTertiary" style={styles.description}>
          {describePeriod(history, profile)}
        </AppText>
        {isNarrowScreen && changePill && <View style={styles.pillRow}>{changePill}</View>}
        <PeriodChart history={history} />
        {!isCurrentPeriod && (
          <TextLink
            label={t(`history.backToCurrent.${period}`)}
            onPress={() => onSelectDate(null)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs },
  content: { paddingHorizontal: spacing.insideCard - spacing.xs, paddingBottom: spacing.xs },
  totalRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  pillRow: { flexDirection: 'row', marginTop: 2 },
  description: { marginBottom: spacing.xs },
});
