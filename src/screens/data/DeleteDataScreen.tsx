import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function DeleteDataScreen() {
  return <Screen header={<ScreenHeader title="DeleteData" />}>{null}</Screen>;
}
