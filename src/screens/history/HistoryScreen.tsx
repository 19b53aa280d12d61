import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function HistoryScreen() {
  return <Screen header={<ScreenHeader title="History" />}>{null}</Screen>;
}
