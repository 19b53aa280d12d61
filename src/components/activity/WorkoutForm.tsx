import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { hasDistance, type Workout } from '../../domain/workouts';
import { useToast } from '../../hooks/useToast';
import { formatPace } from '../../i18n/formatWorkouts';
import { useSaveWorkoutMutation } from '../../store/endpoints/workoutEndpoints';
import { useProfile } from '../../store/hooks';
import { Button } from '../Button';
import { DateAndTimeRow } from '../DateAndTimeRow';
import { DiscardGuard } from '../DiscardGuard';
import { ListCard } from '../ListCard';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { DurationCard } from './DurationCard';
import { ExercisePhotoCard } from './ExercisePhotoCard';
import { KcalRow } from './KcalRow';
import { NumberFieldRow } from './NumberFieldRow';
import { useDeleteWorkout } from './useDeleteWorkout';
import { useWorkoutForm } from './useWorkoutForm';
import { WorkoutTypePicker } from './WorkoutTypePicker';

interface Props {
  /** Without it, the form adds a workout. */
  storedWorkout?: Workout;
}

export function WorkoutForm({ storedWorkout }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { distanceUnit } = useProfile();
  const [saveWorkout, { isError }] = useSaveWorkoutMutation();
  const deleteWorkout = useDeleteWorkout();
  const form = useWorkoutForm(storedWorkout);
  const isSavedRef = useRef(false);

  function closeForm() {
    isSavedRef.current = true;
    navigation.goBack();
  }

  async function saveAndClose() {
    const workout = form.validateWorkout();
    if (workout === null) {
      return;
    }
    const { error } = await saveWorkout(workout);
    if (!error) {
      showToast({ message: t('activity.saved') });
      closeForm();
    }
  }

  async function deleteAndClose(workout: Workout) {
    if (await deleteWorkout(workout)) {
      closeForm();
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(storedWorkout ? 'activity.form.editTitle' : 'activity.addWorkout')}
          exit="close"
        />
      }
      footer={
        <>
          {isError && <Notice message={t('common.saveFailed')} />}
          <Button label={t('activity.form.save')} onPress={saveAndClose} />
        </>
      }
    >
      <WorkoutTypePicker value={form.values.type} onChange={form.setType} />
      <DurationCard field={form.duration} />
      <ListCard>
        {hasDistance(form.values.type) && (
          <NumberFieldRow
            label={t('activity.distance')}
            detail={formatPace(form.values, distanceUnit) ?? t('activity.form.optional')}
            field={form.distance}
          />
        )}
        <KcalRow field={form.kcal} />
        <DateAndTimeRow
          title={t('activity.form.started')}
          date={form.values.date}
          valueMs={form.values.startedAtMs}
          onChange={form.setStart}
        />
      </ListCard>
      {storedWorkout ? (
        <Button
          label={t('activity.form.delete')}
          variant="destructive"
          icon={Trash}
          onPress={() => deleteAndClose(storedWorkout)}
        />
      ) : (
        <ExercisePhotoCard onConfirm={form.applySuggestion} />
      )}
      <DiscardGuard hasUnsavedChanges={form.isEdited} isSavedRef={isSavedRef} />
    </Screen>
  );
}
