import { findWorkout } from '../../db/workouts';
import type { Workout } from '../../domain/workouts';
import type { Dependencies } from '../../platform/dependencies';

export async function getWorkout({ database }: Dependencies, workoutId: string): Promise<Workout> {
  const workout = await findWorkout(database, workoutId);
  if (workout === null) {
    throw new Error(`workoutId must identify a stored workout, got "${workoutId}"`);
  }
  return workout;
}
