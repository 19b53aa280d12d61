import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../IconTile';
import { ListCard } from '../../ListCard';
import { ListRow } from '../../ListRow';

interface Props {
  /** The food that a search did not find. */
  missingName?: string;
  onPress: () => void;
}

export function ManualEntryCard({ missingName, onPress }: Props) {
  const { t } = useTranslation();

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={Pencil} color="food" />}
        title={
          missingName ? t('food.search.noMatch', { name: missingName }) : t('food.enterManually')
        }
        subtitle={t(missingName ? 'food.search.enterCalories' : 'food.add.manualDetail')}
        onPress={onPress}
      />
    </ListCard>
  );
}
