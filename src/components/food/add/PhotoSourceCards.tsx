import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { LocalDate } from '../../../domain/dates';
import { EMPTY_ITEM } from '../../../domain/meals';
import { usePremiumGate } from '../../../hooks/usePremiumGate';
import type { PhotoOrigin } from '../../../platform/photoPicker';
import { useLazyGetRemainingAnalysisCountQuery } from '../../../store/endpoints/mealEndpoints';
import { useIsOnline, useIsPremium, useToday } from '../../../store/hooks';
import { colors, spacing } from '../../../theme';
import { AppText } from '../../AppText';
import { Card } from '../../Card';
import { Notice } from '../../Notice';
import { PhotoPickNotice } from '../../photo/PhotoPickNotice';
import { useRemainingAnalysisCount } from '../useRemainingAnalysisCount';
import { useMealPhotoCapture } from './useMealPhotoCapture';

interface Props {
  date: LocalDate;
  /** The meal that the Paywall's manual entry opens. */
  manualMealId: string;
}

export function PhotoSourceCards({ date, manualMealId }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isPremium = useIsPremium();
  const remainingCount = useRemainingAnalysisCount();
  const today = useToday();
  const [readRemainingCount] = useLazyGetRemainingAnalysisCountQuery();
  const runWithPremium = usePremiumGate();
  const { capturePhoto, pickFailure, hasSaveFailed } = useMealPhotoCapture(date);

  async function requestPhoto(origin: PhotoOrigin) {
    Keyboard.dismiss();
    // The tap can come before `remainingCount` has loaded.
    const { data: currentCount } = await readRemainingCount(today);
    if (currentCount === 0) {
      const manualEntry = { mealId: manualMealId, date, addedItems: [EMPTY_ITEM] };
      runWithPremium({ reason: 'scans', manualEntry }, () => capturePhoto(origin));
    } else {
      capturePhoto(origin);
    }
  }

  return (
    <>
      <View style={styles.row}>
        <Card
          tint="hero"
          isLarge={false}
          onPress={() => requestPhoto('camera')}
          style={styles.camera}
        >
          <View>
            <Camera size={26} color={colors.primary} />
          </View>
          <AppText variant="subheading" style={styles.title}>
            {t('food.add.takePhoto')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {isPremium && t('food.add.unlimitedScans')}
            {remainingCount !== undefined && t('food.add.scansLeft', { count: remainingCount })}
          </AppText>
        </Card>
        <Card onPress={() => requestPhoto('gallery')} style={styles.gallery}>
          <ImageIcon size={26} color={colors.textSecondary} />
          <AppText variant="subheading" style={styles.title}>
            {t('food.photo.gallery.label')}
          </AppText>
          <AppText variant="caption" color="textTertiary">
            {t('food.add.pickPhoto')}
          </AppText>
        </Card>
      </View>
      {pickFailure && <PhotoPickNotice failure={pickFailure} />}
      {hasSaveFailed && <Notice message={t('common.saveFailed')} />}
      <AppText variant="caption" color="textTertiary" align="center">
        {t(isOnline ? 'food.add.privacy' : 'food.add.offline')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.betweenCards },
  camera: { flex: 3 },
  gallery: { flex: 2 },
  title: { marginTop: spacing.sm, marginBottom: 2 },
});
