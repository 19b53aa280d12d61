import type { DateRange, LocalDate } from '../domain/dates';
import type { StepDay } from '../domain/steps';
import type { SqlExecutor } from '../platform/database';

interface StepDayRow {
  date: string;
  step_count: number;
  step_goal: number;
}

function mapStepDayRow(row: StepDayRow): StepDay {
  return { date: row.date, stepCount: row.step_count, stepGoal: row.step_goal };
}

/** A date without steps has no row: its count is unknown, not zero. */
export async function listStepDays(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<StepDay[]> {
  const rows = await executor.execute<StepDayRow>(
    'SELECT * FROM step_days WHERE date BETWEEN ? AND ? ORDER BY date',
    [startDate, endDate],
  );
  return rows.map(mapStepDayRow);
}

/** Sets each date's count to the sum of its intervals. A stored date keeps its goal. */
export async function recalculateStepDays(
  executor: SqlExecutor,
  days: Pick<StepDay, 'date' | 'stepGoal'>[],
  updatedAtMs: number,
): Promise<void> {
  await executor.execute(
    `INSERT INTO step_days (date, step_count, step_goal, updated_at_ms)
     SELECT step_intervals.date, sum(step_intervals.step_count), day.value ->> 'stepGoal', ?
     FROM json_each(?) AS day CROSS JOIN step_intervals
     WHERE step_intervals.date = day.value ->> 'date'
     GROUP BY step_intervals.date
     ON CONFLICT (date) DO UPDATE
     SET step_count = excluded.step_count, updated_at_ms = excluded.updated_at_ms`,
    [updatedAtMs, JSON.stringify(days)],
  );
}

export async function updateStepGoalFrom(
  executor: SqlExecutor,
  { date, stepGoal }: Pick<StepDay, 'date' | 'stepGoal'>,
  updatedAtMs: number,
): Promise<void> {
  await executor.execute('UPDATE step_days SET step_goal = ?, updated_at_ms = ? WHERE date >= ?', [
    stepGoal,
    updatedAtMs,
    date,
  ]);
}

/** Counts the consecutive goal days that end on `endDate`, and reads no other rows. */
export async function countConsecutiveGoalDays(
  executor: SqlExecutor,
  endDate: LocalDate,
): Promise<number> {
  const [row] = await executor.execute<{ day_count: number }>(
    `WITH RECURSIVE streak (date) AS (
       SELECT date FROM step_days WHERE date = ? AND step_count >= step_goal
       UNION ALL
       SELECT step_days.date FROM streak
       JOIN step_days ON step_days.date = date(streak.date, '-1 day')
       WHERE step_count >= step_goal
     )
     SELECT count(*) AS day_count FROM streak`,
    [endDate],
  );
  return row?.day_count ?? 0;
}

/** Returns the earliest date whose count or goal changed at or after `sinceMs`. */
export async function findFirstChangedDate(
  executor: SqlExecutor,
  sinceMs: number,
): Promise<LocalDate | null> {
  // Without the hint, SQLite answers min(date) by scanning the primary key from the first date.
  const [row] = await executor.execute<{ date: string | null }>(
    `SELECT min(date) AS date FROM step_days INDEXED BY step_days_updated_at
     WHERE updated_at_ms >= ?`,
    [sinceMs],
  );
  return row?.date ?? null;
}

/** Returns the time of the latest write, which no stored step is later than. 0 without steps. */
export async function getStepsUpdatedAtMs(executor: SqlExecutor): Promise<number> {
  const [row] = await executor.execute<{ updated_at_ms: number | null }>(
    'SELECT max(updated_at_ms) AS updated_at_ms FROM step_days',
  );
  return row?.updated_at_ms ?? 0;
}
