import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ReviewMealScreen() {
  return <Screen header={<ScreenHeader title="ReviewMeal" />}>{null}</Screen>;
}
