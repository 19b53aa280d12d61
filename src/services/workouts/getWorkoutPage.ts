import { findLastWorkoutDate, listWorkouts } from '../../db/workouts';
import { getWeekRange, type LocalDate, shiftDate } from '../../domain/dates';
import type { WorkoutWeek } from '../../domain/workouts';
import type { Dependencies } from '../../platform/dependencies';
import { getProfile } from '../profile';

const WEEKS_PER_PAGE = 4;

/** Not today's date: after travelling west, a workout can be dated tomorrow. */
export const FIRST_PAGE_MAX_DATE: LocalDate = '9999-12-31';

export interface WorkoutPage {
  /** Newest first. A week without workouts is left out. */
  weeks: WorkoutWeek[];
  /** The `maxDate` of the next page, or null when there is no older workout. */
  nextMaxDate: LocalDate | null;
}

/** Returns whole weeks, starting with that of the latest workout on or before `maxDate`. */
export async function getWorkoutPage(
  dependencies: Dependencies,
  maxDate: LocalDate,
): Promise<WorkoutPage> {
  const { database } = dependencies;
  const { weekStartDay } = await getProfile(dependencies);
  const weeks: WorkoutWeek[] = [];
  let nextMaxDate = await findLastWorkoutDate(database, maxDate);

  while (nextMaxDate !== null && weeks.length < WEEKS_PER_PAGE) {
    const range = getWeekRange(nextMaxDate, weekStartDay);
    const workouts = await listWorkouts(database, range);
    weeks.push({ range, workouts: workouts.reverse() });
    nextMaxDate = await findLastWorkoutDate(database, shiftDate(range.startDate, -1));
  }
  return { weeks, nextMaxDate };
}
