import { useTranslation } from 'react-i18next';
import type { AnalysedExercise } from '../../../contract/analysis';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatMinutes } from '../../i18n/formatWorkouts';
import { joinDetails } from '../../i18n/joinDetails';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { IconTile } from '../IconTile';
import { WORKOUT_ICONS } from './workoutIcons';

interface Props {
  suggestion: AnalysedExercise;
  onConfirm: (suggestion: AnalysedExercise) => void;
  onDiscardPhoto: () => void;
}

export function ExerciseSuggestion({ suggestion, onConfirm, onDiscardPhoto }: Props) {
  const { t } = useTranslation();
  const { type, durationMin } = suggestion;
  const title = joinDetails([t(`activity.types.${type}`), formatMinutes(durationMin)]);
  useAnnouncement(title);

  return (
    <>
      <EmptyState
        illustration={<IconTile {...WORKOUT_ICONS[type]} size={64} />}
        title={title}
        message={t('activity.photo.suggestionMessage')}
      />
      <Button label={t('activity.photo.useSuggestion')} onPress={() => onConfirm(suggestion)} />
      <Button label={t('activity.photo.tryAnother')} variant="secondary" onPress={onDiscardPhoto} />
    </>
  );
}
