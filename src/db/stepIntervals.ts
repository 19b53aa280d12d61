import type { DateRange, LocalDate, TimeRange } from '../domain/dates';
import type { StepInterval } from '../domain/steps';
import type { SqlExecutor } from '../platform/database';

interface StepIntervalRow {
  start_ms: number;
  date: string;
  step_count: number;
}

function mapStepIntervalRow(row: StepIntervalRow): StepInterval {
  return { startMs: row.start_ms, date: row.date, stepCount: row.step_count };
}

export async function listStepIntervals(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<StepInterval[]> {
  const rows = await executor.execute<StepIntervalRow>(
    'SELECT * FROM step_intervals WHERE date BETWEEN ? AND ? ORDER BY date, start_ms',
    [startDate, endDate],
  );
  return rows.map(mapStepIntervalRow);
}

/** Returns the intervals that start in the range, whatever their date, oldest first. */
export async function listStepIntervalsByTime(
  executor: SqlExecutor,
  { startMs, endMs }: TimeRange,
): Promise<StepInterval[]> {
  const rows = await executor.execute<StepIntervalRow>(
    'SELECT * FROM step_intervals WHERE start_ms >= ? AND start_ms < ? ORDER BY start_ms',
    [startMs, endMs],
  );
  return rows.map(mapStepIntervalRow);
}

/** A stored interval keeps its date and the greater count. Returns the dates whose total grew. */
export async function mergeStepIntervals(
  executor: SqlExecutor,
  intervals: StepInterval[],
): Promise<LocalDate[]> {
  const rows = await executor.execute<Pick<StepIntervalRow, 'date'>>(
    `INSERT INTO step_intervals (start_ms, date, step_count)
     SELECT value ->> 'startMs', value ->> 'date', value ->> 'stepCount'
     FROM json_each(?) WHERE value ->> 'stepCount' > 0
     ON CONFLICT (start_ms) DO UPDATE SET step_count = excluded.step_count
     WHERE excluded.step_count > step_count
     RETURNING date`,
    [JSON.stringify(intervals)],
  );
  return [...new Set(rows.map(row => row.date))];
}
