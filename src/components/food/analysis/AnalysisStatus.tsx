import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { radius, spacing } from '../../../theme';
import { clamp } from '../../../utils/math';
import { AppText } from '../../AppText';
import { MealPhoto } from '../MealPhoto';
import type { AnalysisState } from '../useAnalysisState';
import { ItemSkeletons } from './ItemSkeletons';
import { ScanLine } from './ScanLine';

const MIN_PHOTO_HEIGHT = 160;
/** The height that the header, the text and the buttons need. */
const RESERVED_HEIGHT = 350;

interface Props {
  photoPath: string | null;
  state: AnalysisState;
}

export function AnalysisStatus({ photoPath, state }: Props) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const title = t(`food.analysis.${state}.title`);
  useAnnouncement(title);

  const photoHeight = clamp(
    height - RESERVED_HEIGHT,
    MIN_PHOTO_HEIGHT,
    width - 2 * spacing.screenEdge,
  );

  return (
    <>
      {photoPath !== null && (
        <View style={styles.photoFrame}>
          <MealPhoto photoPath={photoPath} style={{ height: photoHeight }} />
          {state === 'analysing' && <ScanLine photoHeight={photoHeight} />}
        </View>
      )}
      <View style={[styles.text, state !== 'analysing' && styles.centredText]}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t(`food.analysis.${state}.message`)}
        </AppText>
      </View>
      {state === 'analysing' && <ItemSkeletons />}
    </>
  );
}

const styles = StyleSheet.create({
  photoFrame: { overflow: 'hidden', borderRadius: radius.card },
  text: { alignSelf: 'center', maxWidth: 300, gap: spacing.xs, paddingVertical: spacing.sm },
  centredText: { flexGrow: 1, justifyContent: 'center' },
});
