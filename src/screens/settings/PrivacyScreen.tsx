import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function PrivacyScreen() {
  return <Screen header={<ScreenHeader title="Privacy" />}>{null}</Screen>;
}
