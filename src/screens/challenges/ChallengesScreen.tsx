import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ChallengesScreen() {
  return <Screen header={<ScreenHeader title="Challenges" />}>{null}</Screen>;
}
