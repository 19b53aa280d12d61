import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function AnalyseMealScreen() {
  return <Screen header={<ScreenHeader title="AnalyseMeal" />}>{null}</Screen>;
}
