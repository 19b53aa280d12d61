import { type DateRange, getTrailingRange, type LocalDate, shiftDate } from '../domain/dates';
import type { HistoryMetric } from '../domain/history';
import type { SqlExecutor } from '../platform/database';

const EPOCH_DATE: LocalDate = '1970-01-01';

type FirstDates = Record<HistoryMetric, LocalDate | null>;

export interface Streak extends DateRange {
  dayCount: number;
}

/** Returns each metric's earliest date, from the first entry of each table's date index. */
export async function findFirstDates(executor: SqlExecutor): Promise<FirstDates> {
  const [row] = await executor.execute<FirstDates>(
    `SELECT steps, eaten, coalesce(min(steps, workouts), steps, workouts) AS burned
     FROM (SELECT (SELECT min(date) FROM step_days) AS steps,
                  (SELECT min(date) FROM meals WHERE status = 'complete') AS eaten,
                  (SELECT min(date) FROM workouts) AS workouts)`,
  );
  return row ?? { steps: null, eaten: null, burned: null };
}

/** Returns the longest run of consecutive goal days. Of equal runs, it returns the latest. */
export async function findBestStreak(executor: SqlExecutor): Promise<Streak | null> {
  const dayNumbers = await listGoalDayNumbers(executor);
  if (dayNumbers.length === 0) {
    return null;
  }

  let best = { endDayNumber: 0, dayCount: 0 };
  let dayCount = 0;
  dayNumbers.forEach((dayNumber, index) => {
    dayCount = dayNumbers[index - 1] === dayNumber - 1 ? dayCount + 1 : 1;
    if (dayCount >= best.dayCount) {
      best = { endDayNumber: dayNumber, dayCount };
    }
  });
  const endDate = shiftDate(EPOCH_DATE, best.endDayNumber);
  return { ...getTrailingRange(endDate, best.dayCount), dayCount: best.dayCount };
}

/**
 * Returns every goal day as its number of days since `EPOCH_DATE`, in ascending order. For ten
 * years, one array of integers is several times faster than a window function over the rows.
 */
async function listGoalDayNumbers(executor: SqlExecutor): Promise<number[]> {
  const [row] = await executor.execute<{ day_numbers_json: string }>(
    `SELECT json_group_array(unixepoch(date) / 86400) AS day_numbers_json
     FROM (SELECT date FROM step_days WHERE step_count >= step_goal ORDER BY date)`,
  );
  return JSON.parse(row?.day_numbers_json ?? '[]');
}
