import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BadgeCode } from '../../domain/badges';
import type { LocalDate } from '../../domain/dates';
import { formatDate } from '../../i18n/formatDates';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ProgressBar } from '../ProgressBar';
import { BadgeBurst } from './BadgeBurst';
import { BadgeMedal } from './BadgeMedal';
import type { LockedBadgeProgress } from './describeLockedBadge';

interface Props {
  code: BadgeCode;
  earnedDate: LocalDate | undefined;
  /** Shown until the badge is earned. */
  progress?: LockedBadgeProgress;
  isCelebration?: boolean;
  onClose: () => void;
}

export function BadgeSheet({ code, earnedDate, progress, isCelebration = false, onClose }: Props) {
  const { t } = useTranslation();
  const name = t(`goals.badge.${code}.name`);
  const medal = <BadgeMedal code={code} isEarned={earnedDate !== undefined} size={120} />;

  function renderStatus() {
    if (!earnedDate && progress && progress.fraction !== null) {
      return (
        <View style={styles.progress}>
          <ProgressBar fraction={progress.fraction} color="achievement" />
          <AppText variant="captionStrong" color="achievement" align="center">
            {progress.label}
          </AppText>
        </View>
      );
    }
    return (
      <AppText variant="caption" color="textTertiary">
        {earnedDate
          ? t('goals.earnedOn', { date: formatDate(earnedDate, 'monthDayYear') })
          : t('goals.locked')}
      </AppText>
    );
  }

  return (
    <BottomSheet title={name} isTitleHidden onClose={onClose}>
      <View style={styles.content}>
        {isCelebration ? <BadgeBurst>{medal}</BadgeBurst> : medal}
        {isCelebration && (
          <AppText variant="label" color="achievement">
            {t('goals.newBadge')}
          </AppText>
        )}
        <AppText role="heading" variant="title" align="center">
          {name}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t(earnedDate ? `goals.praise.${code}` : `goals.badge.${code}.description`)}
        </AppText>
        {renderStatus()}
      </View>
      <Button
        label={t(isCelebration ? 'goals.celebrate' : 'common.done')}
        variant={isCelebration ? 'primary' : 'secondary'}
        onPress={onClose}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.md },
  progress: { width: '70%', gap: spacing.sm, marginTop: spacing.sm },
});
