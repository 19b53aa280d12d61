import { SignInGate } from '../../components/account/SignInGate';
import { ChallengeOverview } from '../../components/challenges/ChallengeOverview';

export function ChallengesScreen() {
  return (
    <SignInGate>
      <ChallengeOverview />
    </SignInGate>
  );
}
