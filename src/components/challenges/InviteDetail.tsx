import { getChallengeStatus } from '../../domain/challenges';
import { useGetInviteQuery } from '../../store/endpoints/challengeEndpoints';
import { useToday } from '../../store/hooks';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { ChallengeNotFound } from './ChallengeNotFound';
import { InviteSummary } from './InviteSummary';
import { JoinAction } from './JoinAction';
import { ServerQueryFallback } from './ServerQueryFallback';

interface Props {
  inviteCode: string;
}

/** The Join screen of a signed-in user. */
export function InviteDetail({ inviteCode }: Props) {
  const today = useToday();
  const inviteQuery = useGetInviteQuery(inviteCode, { refetchOnMountOrArgChange: true });
  const { currentData: invite, error, refetch } = inviteQuery;
  // The server keeps an invite until its end date is over in every time zone.
  const hasEndedLocally = invite && getChallengeStatus(invite, today) === 'ended';

  if (hasEndedLocally || error?.code === 'challenge_not_found') {
    return <ChallengeNotFound cause="invite" />;
  }
  return (
    <Screen
      header={<ScreenHeader exit="close" />}
      footer={
        invite && <JoinAction invite={invite} inviteCode={inviteCode} onInviteOutdated={refetch} />
      }
    >
      {invite ? <InviteSummary invite={invite} /> : <ServerQueryFallback query={inviteQuery} />}
    </Screen>
  );
}
