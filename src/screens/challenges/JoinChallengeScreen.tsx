import { useEffect } from 'react';
import { parseInviteCode } from '../../../contract/inviteCodes';
import { SignInGate } from '../../components/account/SignInGate';
import { ChallengeNotFound } from '../../components/challenges/ChallengeNotFound';
import { InviteDetail } from '../../components/challenges/InviteDetail';
import type { ScreenProps } from '../../navigation/routes';
import { useSetPendingInviteMutation } from '../../store/endpoints/challengeEndpoints';

export function JoinChallengeScreen({ navigation, route }: ScreenProps<'JoinChallenge'>) {
  const [setPendingInvite] = useSetPendingInviteMutation();
  const inviteCode = parseInviteCode(route.params.inviteCode);

  useEffect(
    () => navigation.addListener('beforeRemove', () => setPendingInvite(null)),
    [navigation, setPendingInvite],
  );

  if (inviteCode === null) {
    return <ChallengeNotFound cause="invite" />;
  }
  return (
    <SignInGate isInvite>
      <InviteDetail inviteCode={inviteCode} />
    </SignInGate>
  );
}
