import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ActivityScreen() {
  return <Screen header={<ScreenHeader title="Activity" />}>{null}</Screen>;
}
