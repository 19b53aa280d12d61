import { sumBy } from '../utils/math';
import type { LocalDate } from './dates';

/** Holds one file for each photo meal, named `<meal id>.jpg`. */
export const PHOTO_DIRECTORY = 'photos';

export interface MealItem {
  name: string;
  grams: number | null;
  kcal: number;
  proteinG: number | null;
  carbsG: number | null;
  fatG: number | null;
  /** The amount in household units, such as "1 medium". Null when it was given in grams. */
  portionLabel: string | null;
}

/** `pending` and `failed` describe the analysis of a photo meal, which has no items yet. */
export type MealStatus = 'complete' | 'pending' | 'failed';

export interface Meal {
  id: string;
  date: LocalDate;
  eatenAtMs: number;
  /** Relative to the app's data directory. */
  photoPath: string | null;
  source: 'ai' | 'manual';
  status: MealStatus;
  items: MealItem[];
}

export function calculateMealKcal(items: MealItem[]): number {
  return sumBy(items, item => item.kcal);
}
