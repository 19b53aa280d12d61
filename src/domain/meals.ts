import { addDays } from 'date-fns/addDays';
import { MAX_ITEM_GRAMS, MAX_ITEM_KCAL } from '../../contract/analysis';
import { sumBy } from '../utils/math';
import { countDaysBetween, type LocalDate, toLocalDate } from './dates';
import type { NumberLimits } from './numbers';

/** Holds one file for each photo meal, named `<meal id>.jpg`. */
export const PHOTO_DIRECTORY = 'photos';

export const ITEM_LIMITS = {
  grams: { min: 0, max: MAX_ITEM_GRAMS, decimalCount: 1 },
  kcal: { min: 0, max: MAX_ITEM_KCAL, decimalCount: 0 },
} satisfies Record<string, NumberLimits>;

export const MACROS = ['proteinG', 'carbsG', 'fatG'] as const;
/** The Atwater general factors. */
const KCAL_PER_GRAM = { proteinG: 4, carbsG: 4, fatG: 9 };

export type Macro = (typeof MACROS)[number];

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

/** An item that is not stored yet. Null `kcal` must be entered by the user. */
export type CandidateItem = Omit<MealItem, 'kcal'> & { kcal: number | null };

export const EMPTY_ITEM: CandidateItem = {
  name: '',
  grams: null,
  kcal: null,
  proteinG: null,
  carbsG: null,
  fatG: null,
  portionLabel: null,
};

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

/** `energyFraction` is a macro's share of the energy of all three. Unknown grams count as 0. */
export function calculateMacroTotals(items: MealItem[]) {
  const totals = MACROS.map(macro => ({ macro, grams: sumBy(items, item => item[macro] ?? 0) }));
  const totalKcal = sumBy(totals, ({ macro, grams }) => grams * KCAL_PER_GRAM[macro]);
  return totals.map(({ macro, grams }) => ({
    macro,
    grams,
    energyFraction: totalKcal === 0 ? 0 : (grams * KCAL_PER_GRAM[macro]) / totalKcal,
  }));
}

/** Returns a manual meal without items, on `date` at the time of day of `nowMs`. */
export function createEmptyMeal(id: string, date: LocalDate, nowMs: number): Meal {
  return {
    id,
    date,
    eatenAtMs: addDays(nowMs, countDaysBetween(toLocalDate(nowMs), date)).getTime(),
    photoPath: null,
    source: 'manual',
    status: 'complete',
    items: [],
  };
}

/** Whether `item` can be stored without the user correcting it. */
export function isValidItem(item: CandidateItem): item is MealItem {
  return item.kcal !== null && item.kcal <= MAX_ITEM_KCAL && (item.grams ?? 0) <= MAX_ITEM_GRAMS;
}
