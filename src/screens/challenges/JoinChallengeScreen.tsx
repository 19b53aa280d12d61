import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function JoinChallengeScreen() {
  return <Screen header={<ScreenHeader title="JoinChallenge" />}>{null}</Screen>;
}
