import { countConsecutiveGoalDays } from '../../db/stepDays';
import { type LocalDate, shiftDate } from '../../domain/dates';
import type { Dependencies } from '../../platform/dependencies';

/** Returns the streak's length in days. An unfinished `today` does not break it. */
export async function getCurrentStreak(
  { database }: Dependencies,
  today: LocalDate,
): Promise<number> {
  const dayCount = await countConsecutiveGoalDays(database, today);
  return dayCount > 0 ? dayCount : countConsecutiveGoalDays(database, shiftDate(today, -1));
}
