import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function WeightScreen() {
  return <Screen header={<ScreenHeader title="Weight" />}>{null}</Screen>;
}
