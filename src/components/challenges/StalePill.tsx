import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../store/hooks';
import { Pill } from '../Pill';
import { useFormatInstant } from './useFormatInstant';

interface Props {
  fetchedAtMs: number;
}

export function StalePill({ fetchedAtMs }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const formatInstant = useFormatInstant();
  const label = t(isOnline ? 'challenges.stale.online' : 'challenges.stale.offline', {
    time: formatInstant(fetchedAtMs),
  });
  useAnnouncement(label);

  return <Pill icon={CloudOff} color="achievement" label={label} />;
}
