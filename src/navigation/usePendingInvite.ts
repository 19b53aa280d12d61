import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useGetPendingInviteQuery } from '../store/endpoints/challengeEndpoints';

/** Opens the stored invite. JoinChallengeScreen clears it, so a restart during sign-in keeps it. */
export function usePendingInvite(): void {
  const navigation = useNavigation();
  const { inviteCode } = useGetPendingInviteQuery(undefined, {
    selectFromResult: ({ data }) => ({ inviteCode: data }),
  });

  useEffect(() => {
    if (inviteCode) {
      navigation.navigate('JoinChallenge', { inviteCode }, { pop: true });
    }
  }, [inviteCode, navigation]);
}
