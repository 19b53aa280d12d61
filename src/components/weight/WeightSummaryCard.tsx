import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { countDaysBetween } from '../../domain/dates';
import { formatRelativeDate } from '../../i18n/formatDates';
import { formatWeightChange } from '../../i18n/formatWeightChange';
import { useListRecentWeightsQuery } from '../../store/endpoints/weightEndpoints';
import { useProfile, useToday } from '../../store/hooks';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Sparkline } from '../charts/Sparkline';
import { SummaryCard } from '../today/SummaryCard';
import { WeightMetric } from './WeightMetric';

/** An older entry shows its date, because "in 7 days" would read as the last 7. */
const MAX_CHANGE_AGE_DAYS = 7;

export function WeightSummaryCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { weightUnit } = useProfile();
  const today = useToday();
  const { data: weights, isError } = useListRecentWeightsQuery();

  const cardProps = {
    title: t('weight.title'),
    tint: 'weight',
    onPress: () => navigation.navigate('Weight'),
  } as const;

  if (weights === undefined) {
    return (
      <SummaryCard {...cardProps} caption={isError ? t('common.loadFailedTitle') : ''}>
        {null}
      </SummaryCard>
    );
  }

  const [first] = weights;
  const latest = weights.at(-1);
  if (first === undefined || latest === undefined) {
    return (
      <SummaryCard {...cardProps} caption={t('weight.noEntriesCaption')}>
        <AppText variant="subheading" style={styles.emptyTitle}>
          {t('weight.noEntries')}
        </AppText>
      </SummaryCard>
    );
  }

  const isRecent = countDaysBetween(latest.date, today) <= MAX_CHANGE_AGE_DAYS;
  const change = isRecent ? formatWeightChange(weights, weightUnit) : null;
  return (
    <SummaryCard {...cardProps} caption={change ?? formatRelativeDate(latest.date, today)}>
      <View style={styles.row}>
        <WeightMetric kg={latest.kg} />
        {weights.length > 1 && (
          <Sparkline
            range={{ startDate: first.date, endDate: latest.date }}
            points={weights.map(({ date, kg }) => ({ date, value: kg }))}
            color="weight"
          />
        )}
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  emptyTitle: { paddingTop: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.xs },
});
