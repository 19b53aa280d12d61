import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BADGE_CODES, type BadgeCode, STREAK_BADGE_DAY_COUNTS } from '../../domain/badges';
import { formatDate } from '../../i18n/formatDates';
import { formatNumber, formatWeight } from '../../i18n/formatNumbers';
import type { GoalProgress } from '../../services/goals/getGoalProgress';
import { useProfile, useToday } from '../../store/hooks';
import { spacing } from '../../theme';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { BadgeMedal } from './BadgeMedal';
import { BadgeSheet } from './BadgeSheet';

interface Props {
  progress: GoalProgress;
}

export function BadgesCard({ progress }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const { stepGoal, weightUnit } = useProfile();
  const [openCode, setOpenCode] = useState<BadgeCode | null>(null);

  const getEarnedDate = (code: BadgeCode) =>
    progress.badges.find(badge => badge.code === code)?.earnedDate;

  function describeProgress(code: BadgeCode): string {
    switch (code) {
      case 'firstGoal': {
        const stepCount = progress.weekDays.find(day => day.date === today)?.stepCount ?? 0;
        return t('goals.progress.remaining', {
          amount: formatNumber(Math.max(0, stepGoal - stepCount)),
        });
      }
      case 'streak7':
      case 'streak30':
        return t('goals.progress.streak', {
          dayCount: progress.streakDayCount,
          requiredDayCount: STREAK_BADGE_DAY_COUNTS[code],
        });
      case 'firstWin':
        return t('goals.progress.firstWin');
      case 'week100k':
        return t('goals.progress.week', { stepCount: formatNumber(progress.weekStepCount) });
      case 'targetWeight':
        return progress.kgToTarget === null
          ? t('goals.progress.noTarget')
          : t('goals.progress.remaining', {
              amount: formatWeight(progress.kgToTarget, weightUnit),
            });
    }
  }

  return (
    <Card tint="achievement" style={styles.grid}>
      {BADGE_CODES.map(code => {
        const earnedDate = getEarnedDate(code);
        return (
          <AppPressable key={code} onPress={() => setOpenCode(code)} style={styles.badge}>
            <BadgeMedal code={code} isEarned={earnedDate !== undefined} size={78} />
            <AppText variant="captionStrong" align="center" style={styles.name}>
              {t(`goals.badge.${code}.name`)}
            </AppText>
            <AppText variant="footnote" color="textTertiary" align="center">
              {earnedDate ? formatDate(earnedDate, 'monthDayYear') : describeProgress(code)}
            </AppText>
          </AppPressable>
        );
      })}
      {openCode && (
        <BadgeSheet
          code={openCode}
          earnedDate={getEarnedDate(openCode)}
          onClose={() => setOpenCode(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  badge: { width: '33.3%', alignItems: 'center', paddingVertical: 10 },
  name: { marginTop: 6, marginBottom: 2 },
});
