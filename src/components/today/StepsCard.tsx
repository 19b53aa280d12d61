import { useIsFocused } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getStrideCm } from '../../domain/profile';
import { calculateDistanceKm, estimateWalkMinutes } from '../../domain/steps';
import { formatDistanceValue, formatNumber } from '../../i18n/formatNumbers';
import type { TodaySummary } from '../../services/getTodaySummary';
import { useAppSelector, useProfile } from '../../store/hooks';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { MetricRow } from '../MetricRow';
import { Pill } from '../Pill';
import { GoalsLinkRow } from './GoalsLinkRow';
import { StepCountRing } from './StepCountRing';

interface Props {
  summary: TodaySummary;
}

export function StepsCard({ summary }: Props) {
  const { t } = useTranslation();
  const profile = useProfile();
  const isFocused = useIsFocused();
  // A hidden card must not render on every step.
  const liveCount = useAppSelector(state => (isFocused ? state.steps.liveCount : 0));

  const stepCount = Math.max(summary.stepCount, liveCount);
  const weekStepCount = summary.weekStepCount - summary.stepCount + stepCount;
  const distanceKm = calculateDistanceKm(stepCount, getStrideCm(profile));

  return (
    <Card tint="hero" style={styles.card}>
      <GoalsLinkRow>
        {summary.streakDayCount > 0 && (
          <Pill
            icon={Flame}
            color="food"
            label={t('today.streak', { dayCount: summary.streakDayCount })}
          />
        )}
      </GoalsLinkRow>
      <StepCountRing stepCount={stepCount} stepGoal={profile.stepGoal} />
      <AppText variant="caption" color="textSecondary" align="center" style={styles.progress}>
        {describeProgress(t, stepCount, profile.stepGoal)}
      </AppText>
      <MetricRow
        metrics={[
          {
            label: t('today.distance'),
            value: formatDistanceValue(distanceKm, profile.distanceUnit),
            unit: t(`units.${profile.distanceUnit}`),
          },
          {
            label: t(summary.isActiveKcalEstimated ? 'today.activeEstimated' : 'today.active'),
            value: formatNumber(summary.activeKcal),
            unit: t('units.kcal'),
          },
          {
            label: t('today.weeklyGoal'),
            value: formatNumber(Math.floor((100 * weekStepCount) / profile.weeklyStepGoal)),
            unit: t('units.percent'),
          },
        ]}
      />
    </Card>
  );
}

function describeProgress(t: TFunction, stepCount: number, stepGoal: number): string {
  const remainingCount = stepGoal - stepCount;
  if (stepCount === 0) {
    return t('today.noSteps');
  }
  if (remainingCount > 0) {
    return t('today.remaining', {
      stepCount: formatNumber(remainingCount),
      minuteCount: estimateWalkMinutes(remainingCount),
    });
  }
  return remainingCount === 0
    ? t('today.exactGoal')
    : t('today.beyondGoal', { stepCount: formatNumber(-remainingCount) });
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  progress: { marginTop: spacing.sm, marginBottom: spacing.betweenCards },
});
