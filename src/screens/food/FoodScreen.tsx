import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function FoodScreen() {
  return <Screen header={<ScreenHeader title="Food" />}>{null}</Screen>;
}
