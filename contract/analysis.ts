import type { StoreReceipt } from './premium';

export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
export const MAX_ITEM_KCAL = 5000;
export const MAX_ITEM_GRAMS = 5000;
export const MAX_ITEM_NAME_LENGTH = 80;
export const MAX_DURATION_MIN = 1440;
export const WORKOUT_TYPES = ['walk', 'run', 'cycle', 'strength', 'other'] as const;

export type WorkoutType = (typeof WORKOUT_TYPES)[number];

export interface PhotoAnalysisRequest {
  jpegBase64: string;
  /** Exercise analysis requires a receipt. For a meal, a receipt lifts the free limits. */
  receipt: StoreReceipt | null;
}

export interface AnalysedItem {
  name: string;
  grams: number;
  kcal: number;
  proteinG: number;
  carbsG: number;
  fatG: number;
}

export interface AnalysedExercise {
  type: WorkoutType;
  durationMin: number;
}
