import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useGetChallengeCacheQuery,
  useRefreshLeaderboardQuery,
} from '../../store/endpoints/challengeEndpoints';
import { IconButton } from '../IconButton';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { ChallengeMainAction } from './ChallengeMainAction';
import { ChallengeNotFound } from './ChallengeNotFound';
import { ChallengeOptionsSheet } from './ChallengeOptionsSheet';
import { ChallengeStandings } from './ChallengeStandings';
import { ServerQueryFallback } from './ServerQueryFallback';
import { useRefreshState } from './useRefreshState';

interface Props {
  challengeId: string;
}

/** The detail screen of a signed-in user. It shows the cached standings while it refreshes them. */
export function ChallengeDetail({ challengeId }: Props) {
  const { t } = useTranslation();
  const { data: cache, isFetching: isReadingCache } = useGetChallengeCacheQuery();
  const refreshQuery = useRefreshLeaderboardQuery(challengeId, { refetchOnMountOrArgChange: true });
  const refreshState = useRefreshState(refreshQuery);
  const [isOptionsSheetOpen, setIsOptionsSheetOpen] = useState(false);
  const challenge = cache?.challenges.find(({ id }) => id === challengeId);

  if (!cache || !challenge) {
    const { error, isFetching } = refreshQuery;
    // An invite link can open a second copy of this screen, in which the user then leaves.
    const hasLeft = cache && !error && !isFetching && !isReadingCache;
    return hasLeft || error?.code === 'challenge_not_found' ? (
      <ChallengeNotFound cause="membership" />
    ) : (
      <Screen header={<ScreenHeader />}>
        <ServerQueryFallback query={refreshQuery} />
      </Screen>
    );
  }

  const optionsButton = (
    <IconButton
      icon={Ellipsis}
      label={t('challenges.detail.options')}
      onPress={() => setIsOptionsSheetOpen(true)}
    />
  );
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={challenge.name} action={optionsButton} />}
      footer={<ChallengeMainAction challenge={challenge} />}
    >
      <ChallengeStandings challenge={challenge} userId={cache.userId} refreshState={refreshState} />
      {isOptionsSheetOpen && (
        <ChallengeOptionsSheet
          challenge={challenge}
          userId={cache.userId}
          onRefresh={refreshState.startRefresh}
          onClose={() => setIsOptionsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
