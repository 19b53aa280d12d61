import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Medal from 'lucide-react-native/icons/medal';
import Trophy from 'lucide-react-native/icons/trophy';
import { type Challenge, hasWonChallenge } from '../../../contract/challenges';
import { getChallengeStatus } from '../../domain/challenges';
import type { LocalDate } from '../../domain/dates';
import { formatChallengeSummary } from '../../i18n/formatChallenges';
import { useToday } from '../../store/hooks';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';

interface Props {
  challenge: Challenge;
  userId: string;
  /** A line below the summary. */
  note?: string;
}

function getTileProps(challenge: Challenge, userId: string, today: LocalDate) {
  const status = getChallengeStatus(challenge, today);
  if (status === 'upcoming') {
    return { icon: CalendarDays, color: 'weight' } as const;
  }
  if (status === 'active' || hasWonChallenge(challenge, userId)) {
    return { icon: Trophy, color: 'achievement' } as const;
  }
  return { icon: challenge.isFinal ? Medal : Hourglass, color: 'textSecondary' } as const;
}

export function ChallengeRow({ challenge, userId, note }: Props) {
  const navigation = useNavigation();
  const today = useToday();
  const summary = formatChallengeSummary(challenge, userId, today);

  return (
    <ListRow
      leading={<IconTile {...getTileProps(challenge, userId, today)} size={44} />}
      title={challenge.name}
      subtitle={note === undefined ? summary : `${summary}\n${note}`}
      onPress={() => navigation.navigate('ChallengeDetail', { challengeId: challenge.id })}
    />
  );
}
