import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function WidgetScreen() {
  return <Screen header={<ScreenHeader title="Widget" />}>{null}</Screen>;
}
