import CalendarDays from 'lucide-react-native/icons/calendar-days';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Challenge, MIN_PARTICIPANT_COUNT } from '../../../contract/challenges';
import { getChallengeStatus } from '../../domain/challenges';
import { formatWinners } from '../../i18n/formatChallenges';
import { formatDate } from '../../i18n/formatDates';
import { useToday } from '../../store/hooks';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { IconTile } from '../IconTile';
import { InviteCode } from './InviteCode';
import { Podium } from './Podium';

interface Props {
  challenge: Challenge;
  userId: string;
}

/** The podium, or what a challenge is waiting for: a second participant or its start date. */
export function ChallengeHero({ challenge, userId }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const status = getChallengeStatus(challenge, today);

  if (status !== 'ended' && challenge.participants.length < MIN_PARTICIPANT_COUNT) {
    return (
      <Card tint="hero">
        <EmptyState
          illustration={<IconTile icon={UserPlus} color="primary" size={64} />}
          title={t('challenges.standing.waiting')}
          message={t('challenges.detail.waitingMessage')}
        />
        <InviteCode inviteCode={challenge.inviteCode} />
      </Card>
    );
  }
  if (status === 'upcoming') {
    return (
      <Card tint="weight" isLarge>
        <EmptyState
          illustration={<IconTile icon={CalendarDays} color="weight" size={64} />}
          title={t('challenges.detail.upcomingTitle', {
            date: formatDate(challenge.startDate, 'shortWeekdayMonthDay'),
          })}
          message={t('challenges.detail.upcomingMessage')}
        />
      </Card>
    );
  }
  return (
    <Card tint="achievement" isLarge style={styles.podiumCard}>
      {challenge.isFinal && (
        <View>
          <AppText variant="label" color="achievement" align="center">
            {t('challenges.detail.finalResult')}
          </AppText>
          <AppText role="heading" variant="metric" align="center">
            {formatWinners(challenge, userId)}
          </AppText>
        </View>
      )}
      <Podium participants={challenge.participants} userId={userId} />
    </Card>
  );
}

const styles = StyleSheet.create({
  podiumCard: { gap: spacing.sm, padding: spacing.lg, paddingBottom: 0 },
});
