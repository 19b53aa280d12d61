import CameraOff from 'lucide-react-native/icons/camera-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDependencies } from '../../hooks/useDependencies';
import type { PhotoPickFailure } from '../../hooks/usePhotoPicker';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';

interface Props {
  failure: PhotoPickFailure;
}

export function PhotoPickNotice({ failure: { status, origin } }: Props) {
  const { t } = useTranslation();
  const { links } = useDependencies();

  if (status === 'failed') {
    return <Notice message={t(`food.photo.${origin}.failed`)} />;
  }
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon={CameraOff} color="achievement" />}
        title={t(`food.photo.${origin}.deniedTitle`)}
        subtitle={t(`food.photo.${origin}.deniedMessage`)}
      />
      <Button
        label={t('common.openSettings')}
        variant="secondary"
        isCompact
        onPress={() => links.openSystemSettings()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
});
