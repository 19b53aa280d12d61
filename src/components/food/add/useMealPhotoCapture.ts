import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { LocalDate } from '../../../domain/dates';
import { useDependencies } from '../../../hooks/useDependencies';
import { usePhotoPicker } from '../../../hooks/usePhotoPicker';
import { useToast } from '../../../hooks/useToast';
import type { ScreenProps } from '../../../navigation/routes';
import type { PhotoOrigin } from '../../../platform/photoPicker';
import { useCreatePendingMealMutation } from '../../../store/endpoints/mealEndpoints';

/** Picks a photo, stores it as a pending meal on `date`, and leaves Add meal. */
export function useMealPhotoCapture(date: LocalDate) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'AddMeal'>['navigation']>();
  const { networkStatus } = useDependencies();
  const showToast = useToast();
  const { pickPhoto, pickFailure } = usePhotoPicker();
  const [createPendingMeal, { isError: hasSaveFailed }] = useCreatePendingMealMutation();

  async function capturePhoto(origin: PhotoOrigin) {
    const jpegBase64 = await pickPhoto(origin);
    if (jpegBase64 === null) {
      return;
    }
    const { data: mealId } = await createPendingMeal({ date, jpegBase64 });
    if (mealId === undefined) {
      return;
    }
    if (await networkStatus.isOnline()) {
      navigation.replace('AnalyseMeal', { mealId, isNewPhoto: true });
    } else {
      navigation.popTo('Tabs', { screen: 'Food' });
      showToast({ message: t('food.add.savedOffline') });
    }
  }

  return { capturePhoto, pickFailure, hasSaveFailed };
}
