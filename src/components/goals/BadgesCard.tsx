import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BADGE_CODES, type BadgeCode } from '../../domain/badges';
import { formatDate } from '../../i18n/formatDates';
import type { GoalProgress } from '../../services/goals/getGoalProgress';
import { useProfile } from '../../store/hooks';
import { spacing } from '../../theme';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { BadgeMedal } from './BadgeMedal';
import { BadgeSheet } from './BadgeSheet';
import { describeLockedBadge } from './describeLockedBadge';

interface Props {
  progress: GoalProgress;
}

export function BadgesCard({ progress }: Props) {
  const { t } = useTranslation();
  const profile = useProfile();
  const [openCode, setOpenCode] = useState<BadgeCode | null>(null);

  const getEarnedDate = (code: BadgeCode) =>
    progress.badges.find(badge => badge.code === code)?.earnedDate;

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
              {earnedDate
                ? formatDate(earnedDate, 'monthDayYear')
                : describeLockedBadge(code, progress, profile).label}
            </AppText>
          </AppPressable>
        );
      })}
      {openCode && (
        <BadgeSheet
          code={openCode}
          earnedDate={getEarnedDate(openCode)}
          progress={describeLockedBadge(openCode, progress, profile)}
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
