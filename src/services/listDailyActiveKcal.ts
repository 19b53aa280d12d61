import { listStepIntervals } from '../db/stepIntervals';
import { listWeightEntriesAround } from '../db/weightEntries';
import { listWorkouts } from '../db/workouts';
import { distributeWalkingKcal, distributeWorkoutKcal } from '../domain/activeKcal';
import { type DateRange, listDates, type LocalDate, shiftDate } from '../domain/dates';
import { sumValues, type TimedValue } from '../domain/history';
import { getStrideCm } from '../domain/profile';
import { selectFormulaWeight } from '../domain/weight';
import type { Dependencies } from '../platform/dependencies';
import { getProfile } from './profile';

interface DailyActiveKcal {
  date: LocalDate;
  kcal: number;
  /** When the kcal were burned. The values add up to `kcal`. */
  timedKcal: TimedValue[];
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
    const body = { strideCm: getStrideCm(profile), weightKg: weight.kg };
    const timedKcal = [
      ...distributeWalkingKcal(dayIntervals, workouts, body),
      ...dayWorkouts.flatMap(distributeWorkoutKcal),
    ];
    return { date, kcal: sumValues(timedKcal), timedKcal, isEstimated: weight.isEstimated };
  });
}
