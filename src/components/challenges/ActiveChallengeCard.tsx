import { groupChallenges } from '../../domain/challenges';
import {
  useGetChallengeCacheQuery,
  useSyncChallengesQuery,
} from '../../store/endpoints/challengeEndpoints';
import { useToday } from '../../store/hooks';
import { ListCard } from '../ListCard';
import { ChallengeRow } from './ChallengeRow';
import { useFormatStaleLabel } from './useFormatStaleLabel';
import { useRefreshState } from './useRefreshState';

/** Today's card for the active challenge that ends first. */
export function ActiveChallengeCard() {
  const today = useToday();
  const formatStaleLabel = useFormatStaleLabel();
  const { data: cache } = useGetChallengeCacheQuery();
  const [challenge] = groupChallenges(cache?.challenges ?? [], today).active;
  const { isStale } = useRefreshState(useSyncChallengesQuery(undefined, { skip: !challenge }));

  if (!cache || !challenge) {
    return null;
  }
  return (
    <ListCard tint="achievement">
      <ChallengeRow
        challenge={challenge}
        userId={cache.userId}
        note={isStale ? formatStaleLabel(challenge.fetchedAtMs) : undefined}
      />
    </ListCard>
  );
}
