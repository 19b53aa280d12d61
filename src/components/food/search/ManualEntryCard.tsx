import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../IconTile';
import { ListCard } from '../../ListCard';
import { ListRow } from '../../ListRow';

interface Props {
  onPress: () => void;
}

export function ManualEntryCard({ onPress }: Props) {
  const { t } = useTranslation();

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={Pencil} color="food" />}
        title={t('food.enterManually')}
        subtitle={t('food.add.manualDetail')}
        onPress={onPress}
      />
    </ListCard>
  );
}
