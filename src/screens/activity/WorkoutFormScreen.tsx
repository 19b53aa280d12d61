import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function WorkoutFormScreen() {
  return <Screen header={<ScreenHeader title="WorkoutForm" />}>{null}</Screen>;
}
