import { useTranslation } from 'react-i18next';
import type { Workout } from '../../domain/workouts';
import { useToast } from '../../hooks/useToast';
import {
  useDeleteWorkoutMutation,
  useSaveWorkoutMutation,
} from '../../store/endpoints/workoutEndpoints';

/** Returns a function that deletes a workout, offers Undo, and resolves with whether it did. */
export function useDeleteWorkout(): (workout: Workout) => Promise<boolean> {
  const { t } = useTranslation();
  const showToast = useToast();
  const [deleteWorkout] = useDeleteWorkoutMutation();
  const [saveWorkout] = useSaveWorkoutMutation();

  async function restoreWorkout(workout: Workout) {
    const { error } = await saveWorkout(workout);
    if (error) {
      showToast({
        message: t('activity.restoreFailed'),
        action: { label: t('common.retry'), onPress: () => restoreWorkout(workout) },
      });
    }
  }

  return async workout => {
    const { error } = await deleteWorkout(workout.id);
    if (error) {
      showToast({ message: t('activity.deleteFailed') });
      return false;
    }
    showToast({
      message: t('activity.deleted'),
      action: { label: t('common.undo'), onPress: () => restoreWorkout(workout) },
    });
    return true;
  };
}
