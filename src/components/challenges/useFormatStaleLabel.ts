import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../store/hooks';
import { useFormatInstant } from './useFormatInstant';

/** Returns a formatter that gives "Offline · as of 17:58". */
export function useFormatStaleLabel(): (fetchedAtMs: number) => string {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const formatInstant = useFormatInstant();

  return fetchedAtMs =>
    t(isOnline ? 'challenges.stale.online' : 'challenges.stale.offline', {
      time: formatInstant(fetchedAtMs),
    });
}
