import { SignInGate } from '../../components/account/SignInGate';
import { ChallengeDetail } from '../../components/challenges/ChallengeDetail';
import type { ScreenProps } from '../../navigation/routes';

export function ChallengeDetailScreen({ route }: ScreenProps<'ChallengeDetail'>) {
  return (
    <SignInGate>
      <ChallengeDetail challengeId={route.params.challengeId} />
    </SignInGate>
  );
}
