import { findWorkout } from '../../db/workouts';
import { calculateWorkoutKcal, type Workout } from '../../domain/workouts';
import type { Dependencies } from '../../platform/dependencies';
import { getFormulaWeight } from './getFormulaWeight';

export interface EditableWorkout {
  workout: Workout;
  /** The stored kcal when it is not the formula's result, so that an edit does not replace it. */
  customKcal: number | null;
}

export async function getEditableWorkout(
  dependencies: Dependencies,
  workoutId: string,
): Promise<EditableWorkout> {
  const workout = await findWorkout(dependencies.database, workoutId);
  if (workout === null) {
    throw new Error(`workoutId must identify a stored workout, got "${workoutId}"`);
  }
  const weight = await getFormulaWeight(dependencies, workout.date);
  const isFormulaKcal = workout.kcal === calculateWorkoutKcal(workout, weight.kg);
  return { workout, customKcal: isFormulaKcal ? null : workout.kcal };
}
