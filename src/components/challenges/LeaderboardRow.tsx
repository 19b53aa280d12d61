import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Challenge, Participant } from '../../../contract/challenges';
import { formatParticipantName, formatRank, formatStepTotal } from '../../i18n/formatChallenges';
import { formatNumber } from '../../i18n/formatNumbers';
import { spacing } from '../../theme';
import { Avatar } from '../account/Avatar';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';

interface Props {
  challenge: Challenge;
  participant: Participant;
  userId: string;
  onPress: () => void;
}

export function LeaderboardRow({ challenge, participant, userId, onPress }: Props) {
  const { t } = useTranslation();
  const { rank, totalSteps } = participant;
  const isCurrentUser = participant.userId === userId;
  const name = formatParticipantName(participant, userId);
  const maxTotalSteps = Math.max(1, challenge.participants[0]?.totalSteps ?? 0);

  return (
    <AppPressable
      aria-label={t('challenges.detail.row', {
        rank: formatRank(rank),
        name,
        steps: formatStepTotal(totalSteps),
      })}
      onPress={() => onPress()}
      style={styles.row}
    >
      <AppText variant="bodyStrong" color="textTertiary" align="center" style={styles.rank}>
        {formatNumber(rank)}
      </AppText>
      <Avatar user={participant} isCurrentUser={isCurrentUser} size={38} />
      <View style={styles.progress}>
        <View style={styles.caption}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
          <AppText variant="bodyStrong" style={styles.total}>
            {formatNumber(totalSteps)}
          </AppText>
        </View>
        <ProgressBar
          fraction={totalSteps / maxTotalSteps}
          color={isCurrentUser ? 'primary' : 'neutral'}
        />
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.betweenCards,
    paddingVertical: 11,
  },
  rank: { minWidth: 18 },
  progress: { flex: 1, gap: 6 },
  caption: { flexDirection: 'row', gap: spacing.sm },
  name: { flex: 1 },
  total: { fontWeight: '700' },
});
