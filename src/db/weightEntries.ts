import type { DateRange } from '../domain/dates';
import type { WeightEntry } from '../domain/weight';
import type { SqlExecutor } from '../platform/database';

export function listWeightEntries(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<WeightEntry[]> {
  return executor.execute<WeightEntry>(
    'SELECT id, date, kg FROM weight_entries WHERE date BETWEEN ? AND ? ORDER BY date',
    [startDate, endDate],
  );
}

/** Returns the entries in the range, plus the nearest one before it and after it. */
export function listWeightEntriesAround(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<WeightEntry[]> {
  return executor.execute<WeightEntry>(
    `SELECT id, date, kg FROM weight_entries
     WHERE date BETWEEN coalesce((SELECT max(date) FROM weight_entries WHERE date < ?1), ?1)
                    AND coalesce((SELECT min(date) FROM weight_entries WHERE date > ?2), ?2)
     ORDER BY date`,
    [startDate, endDate],
  );
}

/** An entry replaces the stored entries that have its id or its date. */
export async function upsertWeightEntries(
  executor: SqlExecutor,
  entries: WeightEntry[],
): Promise<void> {
  await executor.execute(
    `REPLACE INTO weight_entries (id, date, kg)
     SELECT value ->> 'id', value ->> 'date', value ->> 'kg' FROM json_each(?)`,
    [JSON.stringify(entries)],
  );
}
