import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Challenge, MIN_PARTICIPANT_COUNT } from '../../../contract/challenges';
import { getDayNumber, getParticipant } from '../../domain/challenges';
import { formatRanking } from '../../i18n/formatChallenges';
import { formatDateRange } from '../../i18n/formatDates';
import { formatNumber } from '../../i18n/formatNumbers';
import { joinDetails } from '../../i18n/joinDetails';
import { useToday } from '../../store/hooks';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Metric } from '../Metric';
import { Pill } from '../Pill';
import { ProgressBar } from '../ProgressBar';
import { AvatarRow } from './AvatarRow';

interface Props {
  challenge: Challenge;
  userId: string;
}

/** An active challenge in the list. */
export function ChallengeProgressCard({ challenge, userId }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const dayNumber = getDayNumber(challenge, today);
  const dayCount = getDayNumber(challenge, challenge.endDate);

  return (
    <Card
      tint="achievement"
      isLarge
      onPress={() => navigation.navigate('ChallengeDetail', { challengeId: challenge.id })}
      style={styles.card}
    >
      <View style={styles.row}>
        <View style={styles.title}>
          <AppText variant="heading">{challenge.name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {joinDetails([
              formatDateRange(challenge, today),
              t('challenges.timing.dayOf', { dayNumber, dayCount }),
            ])}
          </AppText>
        </View>
        {challenge.participants.length < MIN_PARTICIPANT_COUNT ? (
          <Pill color="weight" label={t('challenges.standing.waiting')} />
        ) : (
          <Pill icon={Trophy} color="achievement" label={formatRanking(challenge, userId)} />
        )}
      </View>
      <ProgressBar fraction={dayNumber / dayCount} color="achievement" />
      <View style={styles.row}>
        <AvatarRow participants={challenge.participants} userId={userId} />
        <Metric
          variant="heading"
          value={formatNumber(getParticipant(challenge, userId).totalSteps)}
          unit={t('units.steps')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.insideCard, padding: 18 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
