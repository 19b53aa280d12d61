import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Challenge } from '../../../contract/challenges';
import { getChallengeStatus } from '../../domain/challenges';
import { useToast } from '../../hooks/useToast';
import { useLeaveChallengeMutation } from '../../store/endpoints/challengeEndpoints';
import { useToday } from '../../store/hooks';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { DestructiveConfirmation } from './DestructiveConfirmation';
import { InviteCode } from './InviteCode';

interface Props {
  challenge: Challenge;
  userId: string;
  onRefresh: () => void;
  onClose: () => void;
}

function getLeaveMessageKey({ participants, ownerId }: Challenge, userId: string) {
  if (participants.length === 1) {
    return 'challenges.leave.lastMessage';
  }
  return ownerId === userId ? 'challenges.leave.ownerMessage' : 'challenges.leave.message';
}

export function ChallengeOptionsSheet({ challenge, userId, onRefresh, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const today = useToday();
  const [leaveChallenge, { error }] = useLeaveChallengeMutation();
  const [isConfirmingLeave, setIsConfirmingLeave] = useState(false);

  async function confirmLeave() {
    const result = await leaveChallenge(challenge.id);
    if (result.error) {
      return;
    }
    onClose();
    showToast({ message: t('challenges.leave.done', { name: challenge.name }) });
    // The user can leave the screen while the request is pending.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  if (isConfirmingLeave) {
    return (
      <BottomSheet
        title={t('challenges.leave.title')}
        message={t(getLeaveMessageKey(challenge, userId))}
        onClose={onClose}
      >
        <DestructiveConfirmation
          confirmLabel={t('challenges.leave.confirm')}
          error={error}
          onConfirm={confirmLeave}
          onCancel={onClose}
        />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet title={challenge.name} onClose={onClose}>
      {getChallengeStatus(challenge, today) !== 'ended' && (
        <InviteCode inviteCode={challenge.inviteCode} />
      )}
      <Button
        label={t('challenges.detail.refresh')}
        icon={RefreshCw}
        variant="secondary"
        onPress={() => {
          onClose();
          onRefresh();
        }}
      />
      <Button
        label={t('challenges.leave.action')}
        icon={LogOut}
        variant="destructive"
        onPress={() => setIsConfirmingLeave(true)}
      />
    </BottomSheet>
  );
}
