import type { LucideIcon } from 'lucide-react-native';
import type { ColorName } from '../../theme';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { ToggleSwitch } from '../ToggleSwitch';

interface Props {
  icon: LucideIcon;
  color: ColorName;
  title: string;
  subtitle: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function ReminderSwitchRow({ icon, color, title, subtitle, isOn, onChange }: Props) {
  return (
    <ListRow
      leading={<IconTile icon={icon} color={color} size={30} />}
      title={title}
      subtitle={subtitle}
      trailing={<ToggleSwitch label={title} isOn={isOn} onChange={onChange} />}
    />
  );
}
