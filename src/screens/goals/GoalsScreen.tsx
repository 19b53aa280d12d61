import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function GoalsScreen() {
  return <Screen header={<ScreenHeader title="Goals" />}>{null}</Screen>;
}
