import { StackActions, useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { type Invite, MAX_PARTICIPANT_COUNT } from '../../../contract/challenges';
import { useDependencies } from '../../hooks/useDependencies';
import { useJoinChallengeMutation } from '../../store/endpoints/challengeEndpoints';
import { RequestErrorNotice } from '../account/RequestErrorNotice';
import { Button } from '../Button';
import { Notice } from '../Notice';

interface Props {
  invite: Invite;
  inviteCode: string;
  /** Called when the challenge filled up or was deleted after `invite` was fetched. */
  onInviteOutdated: () => unknown;
}

export function JoinAction({ invite, inviteCode, onInviteOutdated }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useDependencies();
  const [joinChallenge, joinRequest] = useJoinChallengeMutation();

  function openChallenge() {
    const { challengeId } = invite;
    navigation.dispatch(StackActions.replace('ChallengeDetail', { challengeId }));
  }

  async function acceptInvite() {
    const { error } = await joinChallenge(inviteCode);
    if (isOutdatedInviteError(error?.code)) {
      await onInviteOutdated();
    } else if (!error && navigation.isFocused()) {
      haptics.playFeedback('success');
      openChallenge();
    }
  }

  if (invite.isParticipant) {
    return (
      <>
        <Notice color="primary" icon={CircleCheck} message={t('challenges.join.member')} />
        <Button label={t('challenges.join.open')} onPress={openChallenge} />
      </>
    );
  }
  const isFull = invite.participantCount >= MAX_PARTICIPANT_COUNT;
  return (
    <>
      {isFull && <Notice color="achievement" icon={Users} message={t('challenges.join.full')} />}
      {!isOutdatedInviteError(joinRequest.error?.code) && (
        <RequestErrorNotice error={joinRequest.error} />
      )}
      <Button label={t('challenges.join.submit')} isDisabled={isFull} onPress={acceptInvite} />
    </>
  );
}

function isOutdatedInviteError(code: string | undefined): boolean {
  return code === 'challenge_full' || code === 'challenge_not_found';
}
