import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function PremiumScreen() {
  return <Screen header={<ScreenHeader title="Premium" />}>{null}</Screen>;
}
