import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Challenge, Participant } from '../../../contract/challenges';
import { formatParticipantName } from '../../i18n/formatChallenges';
import { useRemoveParticipantMutation } from '../../store/endpoints/challengeEndpoints';
import { BottomSheet } from '../BottomSheet';
import { ListCard } from '../ListCard';
import { SettingsRow } from '../settings/SettingsRow';
import { DestructiveConfirmation } from './DestructiveConfirmation';
import { ParticipantSteps } from './ParticipantSteps';

interface Props {
  challenge: Challenge;
  participant: Participant;
  userId: string;
  hasStarted: boolean;
  onClose: () => void;
}

export function ParticipantSheet({ challenge, participant, userId, hasStarted, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [removeParticipant, { error }] = useRemoveParticipantMutation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const name = formatParticipantName(participant, userId);
  const ids = { challengeId: challenge.id, userId: participant.userId };

  function reportName() {
    onClose();
    navigation.navigate('Support', {
      draftMessage: t('challenges.participant.reportMessage', {
        ...ids,
        name,
        challengeName: challenge.name,
      }),
    });
  }

  async function confirmRemoval() {
    const result = await removeParticipant(ids);
    if (!result.error) {
      onClose();
    }
  }

  if (isConfirmingRemoval) {
    return (
      <BottomSheet
        title={t('challenges.participant.removeTitle', { name })}
        message={t('challenges.participant.removeMessage')}
        onClose={onClose}
      >
        <DestructiveConfirmation
          confirmLabel={t('challenges.participant.removeConfirm')}
          error={error}
          onConfirm={confirmRemoval}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet title={name} isTitleHidden={hasStarted} onClose={onClose}>
      {hasStarted && (
        <ParticipantSteps challenge={challenge} participant={participant} userId={userId} />
      )}
      {participant.userId !== userId && (
        <ListCard>
          <SettingsRow
            icon={Flag}
            color="textSecondary"
            title={t('challenges.participant.report')}
            onPress={reportName}
          />
          {challenge.ownerId === userId && !challenge.isFinal && (
            <SettingsRow
              icon={UserMinus}
              color="error"
              title={t('challenges.participant.remove')}
              onPress={() => setIsConfirmingRemoval(true)}
            />
          )}
        </ListCard>
      )}
    </BottomSheet>
  );
}
