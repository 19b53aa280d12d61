import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { type Challenge, MAX_PARTICIPANT_COUNT } from '../../../contract/challenges';
import { buildInviteUrl } from '../../../contract/inviteCodes';
import { getChallengeStatus } from '../../domain/challenges';
import { useDependencies } from '../../hooks/useDependencies';
import { useToast } from '../../hooks/useToast';
import { useToday } from '../../store/hooks';
import { Button } from '../Button';

interface Props {
  challenge: Challenge;
}

/** Shares the invite link or, after the end, starts another challenge. */
export function ChallengeMainAction({ challenge }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { apiUrl, shareSheet } = useDependencies();
  const showToast = useToast();
  const today = useToday();
  const { name, inviteCode: code, participants } = challenge;
  const isFull = participants.length >= MAX_PARTICIPANT_COUNT;

  async function shareInvite() {
    try {
      await shareSheet.shareLink({
        message: t('challenges.invite.shareMessage', { name, code }),
        url: buildInviteUrl(apiUrl, code),
      });
    } catch {
      showToast({ message: t('challenges.invite.shareFailed', { code }) });
    }
  }

  if (getChallengeStatus(challenge, today) === 'ended') {
    return (
      <Button
        label={t('challenges.detail.startAnother')}
        onPress={() => navigation.navigate('CreateChallenge')}
      />
    );
  }
  return (
    <Button
      label={t(isFull ? 'challenges.invite.full' : 'challenges.invite.share')}
      icon={Share}
      isDisabled={isFull}
      onPress={shareInvite}
    />
  );
}
