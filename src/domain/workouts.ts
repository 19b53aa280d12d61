import type { LocalDate } from './dates';

export type WorkoutType = 'walk' | 'run' | 'cycle' | 'strength' | 'other';

export interface Workout {
  id: string;
  date: LocalDate;
  startedAtMs: number;
  type: WorkoutType;
  durationMin: number;
  distanceKm: number | null;
  kcal: number;
  source: 'manual' | 'photo';
}
