import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function CoachScreen() {
  return <Screen header={<ScreenHeader title="Coach" />}>{null}</Screen>;
}
