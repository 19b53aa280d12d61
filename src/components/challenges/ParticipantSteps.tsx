import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Challenge, Participant } from '../../../contract/challenges';
import { formatParticipantName, formatRanking } from '../../i18n/formatChallenges';
import { joinDetails } from '../../i18n/joinDetails';
import { useGetCachedLeaderboardQuery } from '../../store/endpoints/challengeEndpoints';
import { spacing } from '../../theme';
import { Avatar } from '../account/Avatar';
import { AppText } from '../AppText';
import { Notice } from '../Notice';
import { DailyStepsChart } from './DailyStepsChart';
import { useFormatInstant } from './useFormatInstant';

interface Props {
  challenge: Challenge;
  participant: Participant;
  userId: string;
}

export function ParticipantSteps({ challenge, participant, userId }: Props) {
  const { t } = useTranslation();
  const formatInstant = useFormatInstant();
  const { data: entries } = useGetCachedLeaderboardQuery(challenge.id);
  const entry = entries?.find(candidate => candidate.userId === participant.userId);
  const ranking = formatRanking(challenge, participant.userId);

  function formatLastUpdate(updatedAtMs: number | null): string {
    return updatedAtMs === null
      ? t('challenges.participant.notUpdated')
      : t('challenges.participant.updated', { time: formatInstant(updatedAtMs) });
  }

  return (
    <>
      <View style={styles.header}>
        <Avatar user={participant} isCurrentUser={participant.userId === userId} size={48} />
        <View style={styles.title}>
          <AppText role="heading" variant="heading">
            {formatParticipantName(participant, userId)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {entry ? joinDetails([ranking, formatLastUpdate(entry.updatedAtMs)]) : ranking}
          </AppText>
        </View>
      </View>
      {entry && <DailyStepsChart range={challenge} entry={entry} />}
      {entries && !entry && (
        <Notice
          color="achievement"
          icon={CloudOff}
          message={t('challenges.participant.unavailable')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
});
