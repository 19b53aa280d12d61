import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BadgeCode } from '../../domain/badges';
import type { LocalDate } from '../../domain/dates';
import { formatDate } from '../../i18n/formatDates';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { BadgeBurst } from './BadgeBurst';
import { BadgeMedal } from './BadgeMedal';

interface Props {
  code: BadgeCode;
  earnedDate: LocalDate | undefined;
  isCelebration?: boolean;
  onClose: () => void;
}

export function BadgeSheet({ code, earnedDate, isCelebration = false, onClose }: Props) {
  const { t } = useTranslation();
  const name = t(`goals.badge.${code}.name`);
  const medal = <BadgeMedal code={code} isEarned={earnedDate !== undefined} size={120} />;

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
        <AppText variant="caption" color="textTertiary">
          {earnedDate
            ? t('goals.earnedOn', { date: formatDate(earnedDate, 'monthDayYear') })
            : t('goals.locked')}
        </AppText>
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
});
