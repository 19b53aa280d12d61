import Crown from 'lucide-react-native/icons/crown';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ImageOff from 'lucide-react-native/icons/image-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { IconTile } from '../IconTile';

const ICON_BY_CAUSE = {
  unreadable: ImageOff,
  offline: WifiOff,
  unconfirmedPremium: Crown,
  busy: Hourglass,
};

interface Props {
  /** Undefined when the analysis succeeded and found no exercise. */
  errorCode: string | undefined;
  onRetry: () => void;
  onDiscardPhoto: () => void;
  onClose: () => void;
}

export function ExercisePhotoFailure({ errorCode, onRetry, onDiscardPhoto, onClose }: Props) {
  const { t } = useTranslation();
  const cause = getFailureCause(errorCode);
  const isRetryable = errorCode !== undefined;
  const title = t(`activity.photo.failures.${cause}.title`);
  useAnnouncement(title);

  return (
    <>
      <EmptyState
        illustration={<IconTile icon={ICON_BY_CAUSE[cause]} color="achievement" size={64} />}
        title={title}
        message={t(`activity.photo.failures.${cause}.message`)}
      />
      {isRetryable && <Button label={t('common.retry')} onPress={onRetry} />}
      {cause === 'unreadable' && (
        <Button
          label={t('activity.photo.tryAnother')}
          variant={isRetryable ? 'secondary' : 'primary'}
          onPress={onDiscardPhoto}
        />
      )}
      <Button label={t('activity.photo.enterManually')} variant="secondary" onPress={onClose} />
    </>
  );
}

function getFailureCause(errorCode: string | undefined): keyof typeof ICON_BY_CAUSE {
  switch (errorCode) {
    case 'network':
      return 'offline';
    case 'premium_required':
      return 'unconfirmedPremium';
    case 'rate_limited':
    case 'service_unavailable':
      return 'busy';
    default:
      return 'unreadable';
  }
}
