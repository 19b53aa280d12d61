import CircleAlert from 'lucide-react-native/icons/circle-alert';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { IconTile } from '../IconTile';
import { Screen } from '../Screen';

const ICONS = { database: DatabaseZap, render: CircleAlert };

interface Props {
  cause: keyof typeof ICONS;
  onRetry: () => void;
}

export function StartupFailure({ cause, onRetry }: Props) {
  const { t } = useTranslation();

  return (
    <Screen hasGlow footer={<Button label={t('common.retry')} onPress={onRetry} />}>
      <EmptyState
        illustration={<IconTile icon={ICONS[cause]} color="achievement" size={72} />}
        title={t(`startup.${cause}FailedTitle`)}
        message={t(`startup.${cause}FailedMessage`)}
      />
    </Screen>
  );
}
