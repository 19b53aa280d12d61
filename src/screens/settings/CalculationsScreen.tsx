import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function CalculationsScreen() {
  return <Screen header={<ScreenHeader title="Calculations" />}>{null}</Screen>;
}
