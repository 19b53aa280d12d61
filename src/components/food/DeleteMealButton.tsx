import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { useMealUndo } from './useMealUndo';

interface Props {
  mealId: string;
  onDeleted: () => void;
}

export function DeleteMealButton({ mealId, onDeleted }: Props) {
  const { t } = useTranslation();
  const { deleteMealWithUndo } = useMealUndo();

  async function deleteMeal() {
    if (await deleteMealWithUndo(mealId)) {
      onDeleted();
    }
  }

  return (
    <IconButton icon={Trash} label={t('food.deleteMeal')} color="error" onPress={deleteMeal} />
  );
}
