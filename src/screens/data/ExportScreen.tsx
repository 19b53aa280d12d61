import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ExportScreen() {
  return <Screen header={<ScreenHeader title="Export" />}>{null}</Screen>;
}
