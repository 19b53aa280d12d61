import type { LucideIcon } from 'lucide-react-native';
import type { ColorName } from '../../theme';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';

interface Props {
  icon: LucideIcon;
  color: ColorName;
  title: string;
  value?: string;
  onPress?: () => void;
}

export function SettingsRow({ icon, color, title, value, onPress }: Props) {
  return (
    <ListRow
      leading={<IconTile icon={icon} color={color} size={30} />}
      title={title}
      titleColor={color === 'error' ? 'error' : 'textPrimary'}
      value={value}
      onPress={onPress}
    />
  );
}
