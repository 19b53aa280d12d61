import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useGetChallengeCacheQuery,
  useSyncChallengesQuery,
} from '../../store/endpoints/challengeEndpoints';
import { Button } from '../Button';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { ChallengeList } from './ChallengeList';
import { InviteCodeSheet } from './InviteCodeSheet';
import { ServerQueryFallback } from './ServerQueryFallback';
import { useRefreshState } from './useRefreshState';

/** The Challenges screen of a signed-in user. */
export function ChallengeOverview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: cache } = useGetChallengeCacheQuery();
  const syncQuery = useSyncChallengesQuery(undefined, { refetchOnMountOrArgChange: true });
  const refreshState = useRefreshState(syncQuery);
  const [isCodeSheetOpen, setIsCodeSheetOpen] = useState(false);

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('challenges.title')} />}
      footer={
        <>
          <Button
            label={t('challenges.list.create')}
            onPress={() => navigation.navigate('CreateChallenge')}
          />
          <Button
            label={t('challenges.list.enterCode')}
            variant="secondary"
            onPress={() => setIsCodeSheetOpen(true)}
          />
        </>
      }
    >
      {cache ? (
        <ChallengeList cache={cache} refreshState={refreshState} />
      ) : (
        <ServerQueryFallback query={syncQuery} />
      )}
      {isCodeSheetOpen && <InviteCodeSheet onClose={() => setIsCodeSheetOpen(false)} />}
    </Screen>
  );
}
