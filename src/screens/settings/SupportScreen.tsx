import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function SupportScreen() {
  return <Screen header={<ScreenHeader title="Support" />}>{null}</Screen>;
}
