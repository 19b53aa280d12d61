import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function AddMealScreen() {
  return <Screen header={<ScreenHeader title="AddMeal" />}>{null}</Screen>;
}
