import { groupChallenges } from '../../domain/challenges';
import { useGetChallengeCacheQuery } from '../../store/endpoints/challengeEndpoints';
import { useToday } from '../../store/hooks';
import { ListCard } from '../ListCard';
import { ChallengeRow } from './ChallengeRow';

/** Today's card for the active challenge that ends first. */
export function ActiveChallengeCard() {
  const today = useToday();
  const { data: cache } = useGetChallengeCacheQuery();
  const [challenge] = groupChallenges(cache?.challenges ?? [], today).active;

  if (!cache || !challenge) {
    return null;
  }
  return (
    <ListCard tint="achievement">
      <ChallengeRow challenge={challenge} userId={cache.userId} />
    </ListCard>
  );
}
