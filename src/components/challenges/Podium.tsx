import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Participant } from '../../../contract/challenges';
import { formatParticipantName, formatRank } from '../../i18n/formatChallenges';
import { formatNumber } from '../../i18n/formatNumbers';
import { colors, spacing } from '../../theme';
import { Avatar } from '../account/Avatar';
import { AppText } from '../AppText';
import { PodiumBlock } from './PodiumBlock';

/** Indexes into the ranked participants, from left to right. */
const COLUMN_INDEXES = [1, 0, 2];

interface Props {
  participants: Participant[];
  userId: string;
}

/** Tied participants have equal block heights. Screen readers get the leaderboard instead. */
export function Podium({ participants, userId }: Props) {
  const { t } = useTranslation();
  const leaders = participants.filter(({ rank }) => rank <= COLUMN_INDEXES.length);
  const columns = COLUMN_INDEXES.flatMap(index => leaders[index] ?? []);
  const hiddenTies = leaders.slice(columns.length);

  return (
    <View aria-hidden style={styles.podium}>
      {hiddenTies[0] && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('challenges.detail.moreTied', {
            tiedCount: hiddenTies.length,
            rank: formatRank(hiddenTies[0].rank),
          })}
        </AppText>
      )}
      <View style={styles.columns}>
        {columns.map(participant => (
          <View key={participant.userId} style={styles.column}>
            {participant.rank === 1 && participant.totalSteps > 0 && (
              <Crown size={24} color={colors.achievement} />
            )}
            <Avatar
              user={participant}
              isCurrentUser={participant.userId === userId}
              size={participant.rank === 1 ? 60 : 50}
            />
            <View style={styles.caption}>
              <AppText variant="bodyStrong" align="center" numberOfLines={1}>
                {formatParticipantName(participant, userId)}
              </AppText>
              <AppText
                variant="caption"
                color="textSecondary"
                align="center"
                adjustsFontSizeToFit
                numberOfLines={1}
              >
                {formatNumber(participant.totalSteps)}
              </AppText>
            </View>
            <PodiumBlock rank={participant.rank} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  podium: { gap: spacing.sm },
  columns: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.betweenCards,
  },
  column: { flex: 1, maxWidth: 124, alignItems: 'center', gap: 2 },
  caption: { alignSelf: 'stretch', paddingVertical: spacing.xs },
});
