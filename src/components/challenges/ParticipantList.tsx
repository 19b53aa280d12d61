import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Challenge, Participant } from '../../../contract/challenges';
import { getChallengeStatus } from '../../domain/challenges';
import { formatParticipantName } from '../../i18n/formatChallenges';
import { useToday } from '../../store/hooks';
import { Avatar } from '../account/Avatar';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { LeaderboardRow } from './LeaderboardRow';
import { ParticipantSheet } from './ParticipantSheet';

interface Props {
  challenge: Challenge;
  userId: string;
}

/** The leaderboard. Before the start date it lists only names. */
export function ParticipantList({ challenge, userId }: Props) {
  const { t } = useTranslation();
  const hasStarted = getChallengeStatus(challenge, useToday()) !== 'upcoming';
  const [selectedUserId, setSelectedUserId] = useState<string | null>(null);
  const selectedParticipant = challenge.participants.find(
    participant => participant.userId === selectedUserId,
  );

  function renderRow(participant: Participant) {
    const selectParticipant = () => setSelectedUserId(participant.userId);
    return hasStarted ? (
      <LeaderboardRow
        key={participant.userId}
        challenge={challenge}
        participant={participant}
        userId={userId}
        onPress={selectParticipant}
      />
    ) : (
      <ListRow
        key={participant.userId}
        leading={
          <Avatar user={participant} isCurrentUser={participant.userId === userId} size={38} />
        }
        title={formatParticipantName(participant, userId)}
        value={participant.userId === challenge.ownerId ? t('challenges.detail.owner') : undefined}
        onPress={participant.userId === userId ? undefined : selectParticipant}
      />
    );
  }

  return (
    <>
      <ListCard>{challenge.participants.map(renderRow)}</ListCard>
      {selectedParticipant && (
        <ParticipantSheet
          challenge={challenge}
          participant={selectedParticipant}
          userId={userId}
          hasStarted={hasStarted}
          onClose={() => setSelectedUserId(null)}
        />
      )}
    </>
  );
}
