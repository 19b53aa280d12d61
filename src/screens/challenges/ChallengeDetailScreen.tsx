import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ChallengeDetailScreen() {
  return <Screen header={<ScreenHeader title="ChallengeDetail" />}>{null}</Screen>;
}
