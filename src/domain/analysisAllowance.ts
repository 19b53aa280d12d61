import { toLocalDate } from './dates';

/** The meal photo analyses that a user without Premium gets in each calendar month. */
export const FREE_ANALYSIS_COUNT = 3;

/** Returns the local calendar month of `instantMs` as `YYYY-MM`. */
export function toAllowanceMonth(instantMs: number): string {
  return toLocalDate(instantMs).slice(0, 'YYYY-MM'.length);
}
