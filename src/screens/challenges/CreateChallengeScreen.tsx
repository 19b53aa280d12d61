import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function CreateChallengeScreen() {
  return <Screen header={<ScreenHeader title="CreateChallenge" />}>{null}</Screen>;
}
