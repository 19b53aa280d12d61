import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ImportScreen() {
  return <Screen header={<ScreenHeader title="Import" />}>{null}</Screen>;
}
