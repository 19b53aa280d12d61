import Footprints from 'lucide-react-native/icons/footprints';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { type CachedChallenge, getChallengeStatus } from '../../domain/challenges';
import { formatSchedule } from '../../i18n/formatChallenges';
import { useAppSelector, useToday } from '../../store/hooks';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Notice } from '../Notice';
import { Pill } from '../Pill';
import { ChallengeHero } from './ChallengeHero';
import { ParticipantList } from './ParticipantList';
import { renderRefreshControl } from './renderRefreshControl';
import { StalePill } from './StalePill';
import { useFormatInstant } from './useFormatInstant';
import type { RefreshState } from './useRefreshState';

interface Props {
  challenge: CachedChallenge;
  userId: string;
  refreshState: RefreshState;
}

export function ChallengeStandings({ challenge, userId, refreshState }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const formatInstant = useFormatInstant();
  const isCountingSteps = useAppSelector(state => state.steps.sourceStatus === 'granted');
  const status = getChallengeStatus(challenge, today);

  return (
    <ScrollView
      refreshControl={renderRefreshControl(refreshState)}
      contentContainerStyle={styles.content}
    >
      <View style={styles.pills}>
        <Pill color="textSecondary" label={formatSchedule(challenge, today)} />
        {refreshState.isStale && <StalePill fetchedAtMs={challenge.fetchedAtMs} />}
      </View>
      {status === 'active' && !isCountingSteps && (
        <Notice color="achievement" icon={Footprints} message={t('challenges.detail.stepsOff')} />
      )}
      {status === 'ended' && !challenge.isFinal && (
        <Notice color="achievement" icon={Hourglass} message={t('challenges.detail.provisional')} />
      )}
      <ChallengeHero challenge={challenge} userId={userId} />
      <ParticipantList challenge={challenge} userId={userId} />
      <AppText variant="caption" color="textTertiary" align="center">
        {refreshState.isRefreshing
          ? t('challenges.detail.refreshing')
          : t('challenges.detail.updated', { time: formatInstant(challenge.fetchedAtMs) })}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.betweenCards,
    paddingHorizontal: spacing.screenEdge,
    paddingBottom: spacing.lg,
  },
  pills: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
