import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import { type ChallengeCache, groupChallenges } from '../../domain/challenges';
import { useToday } from '../../store/hooks';
import { spacing } from '../../theme';
import { EmptyState } from '../EmptyState';
import { ListCard } from '../ListCard';
import { ListCardSegment } from '../ListCardSegment';
import { SectionHeader } from '../SectionHeader';
import { ChallengeProgressCard } from './ChallengeProgressCard';
import { ChallengeRow } from './ChallengeRow';
import { PodiumIllustration } from './PodiumIllustration';
import { renderRefreshControl } from './renderRefreshControl';
import { StalePill } from './StalePill';
import type { RefreshState } from './useRefreshState';

interface Props {
  cache: ChallengeCache;
  refreshState: RefreshState;
}

/** Only past challenges accumulate, so they are the virtualised rows. */
export function ChallengeList({ cache, refreshState }: Props) {
  const { t } = useTranslation();
  const { challenges, fetchedAtMs, userId } = cache;
  const { active, upcoming, ended } = groupChallenges(challenges, useToday());

  const header = (
    <View style={styles.header}>
      {refreshState.isStale && (
        <View style={styles.staleRow}>
          <StalePill fetchedAtMs={fetchedAtMs} />
        </View>
      )}
      {active.length > 0 && <SectionHeader title={t('challenges.list.active')} />}
      {active.map(challenge => (
        <ChallengeProgressCard key={challenge.id} challenge={challenge} userId={userId} />
      ))}
      {upcoming.length > 0 && (
        <>
          <SectionHeader title={t('challenges.list.upcoming')} />
          <ListCard>
            {upcoming.map(challenge => (
              <ChallengeRow key={challenge.id} challenge={challenge} userId={userId} />
            ))}
          </ListCard>
        </>
      )}
      {ended.length > 0 && <SectionHeader title={t('challenges.list.past')} />}
    </View>
  );
  const emptyState = (
    <EmptyState
      illustration={<PodiumIllustration />}
      title={t('challenges.list.emptyTitle')}
      message={t('challenges.list.emptyMessage')}
    />
  );

  return (
    <FlatList
      data={ended}
      renderItem={({ item, index }) => (
        <ListCardSegment isFirst={index === 0} isLast={index === ended.length - 1}>
          <ChallengeRow challenge={item} userId={userId} />
        </ListCardSegment>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={challenges.length === 0 ? emptyState : undefined}
      refreshControl={renderRefreshControl(refreshState)}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screenEdge, paddingBottom: spacing.lg },
  header: { gap: spacing.betweenCards, paddingBottom: spacing.betweenCards },
  staleRow: { flexDirection: 'row', justifyContent: 'center' },
});
