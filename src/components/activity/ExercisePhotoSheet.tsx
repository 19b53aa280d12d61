import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { AnalysedExercise } from '../../../contract/analysis';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import type { PhotoOrigin } from '../../platform/photoPicker';
import { useAnalyseExercisePhotoMutation } from '../../store/endpoints/workoutEndpoints';
import { colors } from '../../theme';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { IconTile } from '../IconTile';
import { PhotoPickNotice } from '../photo/PhotoPickNotice';
import { ExercisePhotoFailure } from './ExercisePhotoFailure';
import { ExerciseSuggestion } from './ExerciseSuggestion';

interface Props {
  onConfirm: (suggestion: AnalysedExercise) => void;
  onClose: () => void;
}

export function ExercisePhotoSheet({ onConfirm, onClose }: Props) {
  const { t } = useTranslation();
  const { pickPhoto, pickFailure } = usePhotoPicker();
  const [sendPhoto, analysis] = useAnalyseExercisePhotoMutation();
  const requestRef = useRef<{ abort: () => void }>(null);
  const sentJpegBase64 = analysis.originalArgs;

  useEffect(() => () => requestRef.current?.abort(), []);

  function analysePhoto(jpegBase64: string) {
    requestRef.current = sendPhoto(jpegBase64);
  }

  async function pickAndAnalysePhoto(origin: PhotoOrigin) {
    const jpegBase64 = await pickPhoto(origin);
    if (jpegBase64 !== null) {
      analysePhoto(jpegBase64);
    }
  }

  function renderStep() {
    if (sentJpegBase64 === undefined) {
      return (
        <>
          {pickFailure ? (
            <PhotoPickNotice failure={pickFailure} />
          ) : (
            <EmptyState
              illustration={<IconTile icon={Camera} color="coach" size={64} />}
              title={t('activity.photo.title')}
              message={t('activity.photo.message')}
            />
          )}
          <Button
            label={t('activity.photo.take')}
            icon={Camera}
            onPress={() => pickAndAnalysePhoto('camera')}
          />
          <Button
            label={t('activity.photo.choose')}
            icon={ImageIcon}
            variant="secondary"
            onPress={() => pickAndAnalysePhoto('gallery')}
          />
        </>
      );
    }
    if (analysis.data) {
      return (
        <ExerciseSuggestion
          suggestion={analysis.data}
          onConfirm={onConfirm}
          onDiscardPhoto={analysis.reset}
        />
      );
    }
    if (analysis.isError || analysis.data === null) {
      return (
        <ExercisePhotoFailure
          errorCode={analysis.error?.code}
          onRetry={() => analysePhoto(sentJpegBase64)}
          onDiscardPhoto={analysis.reset}
          onClose={onClose}
        />
      );
    }
    return (
      <>
        <EmptyState
          illustration={
            <ActivityIndicator
              aria-hidden
              size="large"
              color={colors.coach}
              style={styles.spinner}
            />
          }
          title={t('activity.photo.analysing')}
          message={t('activity.photo.analysingMessage')}
        />
        <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
      </>
    );
  }

  return (
    <BottomSheet title={t('activity.photo.title')} isTitleHidden onClose={onClose}>
      {renderStep()}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  spinner: { height: 64 },
});
