import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { formatDate } from '../../i18n/formatDates';
import { formatNumber } from '../../i18n/formatNumbers';
import type { GoalProgress } from '../../services/goals/getGoalProgress';
import { useProfile, useToday } from '../../store/hooks';
import { colors, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { GoalRing } from '../GoalRing';
import { Metric } from '../Metric';

interface Props {
  progress: GoalProgress;
}

export function WeeklyChallengeCard({ progress: { weekDays, weekStepCount } }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const isNarrow = useIsNarrowScreen();
  const { weeklyStepGoal } = useProfile();
  const isComplete = weekStepCount >= weeklyStepGoal;
  const remainingDayCount = weekDays.filter(day => day.date >= today).length;

  return (
    <Card tint="hero" style={styles.card}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="label" color="primary">
          {t('goals.weeklyChallenge')}
        </AppText>
        <AppText variant="caption" color={isComplete ? 'achievement' : 'textSecondary'}>
          {isComplete ? t('goals.weekComplete') : t('goals.daysLeft', { count: remainingDayCount })}
        </AppText>
      </View>
      <Metric
        value={formatNumber(weekStepCount)}
        unit={t('goals.outOfSteps', { total: formatNumber(weeklyStepGoal) })}
      />
      <View style={styles.days}>
        {weekDays.map(({ date, stepCount, stepGoal }) => (
          <View
            key={date}
            accessible
            role="img"
            aria-label={t('goals.dayLabel', {
              weekday: formatDate(date, 'weekday'),
              stepCount: formatNumber(stepCount),
            })}
            style={styles.day}
          >
            <GoalRing fraction={stepCount / stepGoal} size={isNarrow ? 31 : 37} strokeWidth={5}>
              {stepCount >= stepGoal && <Check size={15} color={colors.ringEnd} />}
            </GoalRing>
            <AppText variant="footnote" color={date === today ? 'textPrimary' : 'textTertiary'}>
              {formatDate(date, isNarrow ? 'weekdayInitial' : 'shortWeekday')}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  days: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: spacing.xs },
});
