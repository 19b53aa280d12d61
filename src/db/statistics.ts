import type { DateRange, LocalDate } from '../domain/dates';
import type { HistoryMetric } from '../domain/history';
import type { SqlExecutor } from '../platform/database';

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
  // Consecutive goal days have the same difference between day number and row number.
  const [streak] = await executor.execute<Streak>(
    `SELECT min(date) AS startDate, max(date) AS endDate, count(*) AS dayCount
     FROM (SELECT date, julianday(date) - row_number() OVER (ORDER BY date) AS streak_key
           FROM step_days WHERE step_count >= step_goal)
     GROUP BY streak_key ORDER BY dayCount DESC, endDate DESC LIMIT 1`,
  );
  return streak ?? null;
}
