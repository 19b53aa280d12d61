import type { LocalDate } from './dates';

/** The meal photo analyses that a user without Premium gets in each calendar month. */
export const FREE_ANALYSIS_COUNT = 3;

/** Returns the calendar month of `date` as `YYYY-MM`. */
export function toAllowanceMonth(date: LocalDate): string {
  return date.slice(0, 'YYYY-MM'.length);
}
