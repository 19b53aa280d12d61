import { recalculateStepDays } from '../db/stepDays';
import { mergeStepIntervals } from '../db/stepIntervals';
import type { LocalDate } from '../domain/dates';
import type { Dependencies } from '../platform/dependencies';
import { getProfile } from '../services/profile';

/** Stores each count at 09:00 on its date, under the profile's current goal. */
export async function seedSteps(
  dependencies: Dependencies,
  stepCountByDate: Record<LocalDate, number>,
) {
  const { clock, database } = dependencies;
  const { stepGoal } = await getProfile(dependencies);
  const intervals = Object.entries(stepCountByDate).map(([date, stepCount]) => ({
    startMs: new Date(`${date}T09:00`).getTime(),
    date,
    stepCount,
  }));
  const dates = await mergeStepIntervals(database, intervals);
  await recalculateStepDays(
    database,
    dates.map(date => ({ date, stepGoal })),
    clock.getNowMs(),
  );
}
