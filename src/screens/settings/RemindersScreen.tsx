import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function RemindersScreen() {
  return <Screen header={<ScreenHeader title="Reminders" />}>{null}</Screen>;
}
