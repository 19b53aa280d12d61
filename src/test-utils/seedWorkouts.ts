import { v4 as createUuid } from 'uuid';
import { upsertWorkouts } from '../db/workouts';
import { toLocalDate } from '../domain/dates';
import type { Workout } from '../domain/workouts';
import type { Dependencies } from '../platform/dependencies';

/** Keys are local start times. The default workout is a 30-minute run at the default weight. */
export function seedWorkouts(
  { database }: Dependencies,
  workoutByStartTime: Record<string, Partial<Workout>>,
) {
  const workouts = Object.entries(workoutByStartTime).map(([startTime, values]): Workout => ({
    id: createUuid(),
    date: toLocalDate(new Date(startTime)),
    startedAtMs: new Date(startTime).getTime(),
    type: 'run',
    durationMin: 30,
    distanceKm: null,
    kcal: 343,
    isKcalCustom: false,
    source: 'manual',
    ...values,
  }));
  return upsertWorkouts(database, workouts);
}
