import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Pill } from '../Pill';
import { useFormatStaleLabel } from './useFormatStaleLabel';

interface Props {
  fetchedAtMs: number;
}

export function StalePill({ fetchedAtMs }: Props) {
  const formatStaleLabel = useFormatStaleLabel();
  const label = formatStaleLabel(fetchedAtMs);
  useAnnouncement(label);

  return <Pill icon={CloudOff} color="achievement" label={label} />;
}
