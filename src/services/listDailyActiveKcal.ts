import { listStepIntervals } from '../db/stepIntervals';
import { listWeightEntriesAround } from '../db/weightEntries';
import { listWorkouts } from '../db/workouts';
import { calculateWalkingKcal, countStepsOutsideWorkouts } from '../domain/activeKcal';
import { type DateRange, listDates, type LocalDate, shiftDate } from '../domain/dates';
import { getStrideCm } from '../domain/profile';
import { selectFormulaWeight } from '../domain/weight';
import type { Dependencies } from '../platform/dependencies';
import { sumBy } from '../utils/math';
import { getProfile } from './profile';

interface DailyActiveKcal {
  date: LocalDate;
  kcal: number;
  /** True when the formula used the default weight. */
  isEstimated: boolean;
}

/** Returns one element for every date in `range`. */
export async function listDailyActiveKcal(
  dependencies: Dependencies,
  range: DateRange,
): Promise<DailyActiveKcal[]> {
  const { database } = dependencies;
  const [profile, intervals, weightEntries, workouts] = await Promise.all([
    getProfile(dependencies),
    listStepIntervals(database, range),
    listWeightEntriesAround(database, range),
    // A walk that started on the previous date can cover steps after midnight.
    listWorkouts(database, { ...range, startDate: shiftDate(range.startDate, -1) }),
  ]);

  return listDates(range).map(date => {
    const weight = selectFormulaWeight(weightEntries, date);
    const dayIntervals = intervals.filter(interval => interval.date === date);
    const dayWorkouts = workouts.filter(workout => workout.date === date);
    const walkingKcal = calculateWalkingKcal({
      stepCount: countStepsOutsideWorkouts(dayIntervals, workouts),
      strideCm: getStrideCm(profile),
      weightKg: weight.kg,
    });
    const workoutKcal = sumBy(dayWorkouts, workout => workout.kcal);
    return { date, kcal: Math.round(walkingKcal + workoutKcal), isEstimated: weight.isEstimated };
  });
}
