import type { DateRange, LocalDate } from '../domain/dates';
import type { DatedWeight, WeightEntry } from '../domain/weight';
import { getReachedRange, type WeightTarget } from '../domain/weightTarget';
import type { SqlExecutor } from '../platform/database';

export interface ListedWeightEntry extends WeightEntry {
  /** Null for the first entry ever. */
  previousKg: number | null;
}

export function listWeightEntries(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<WeightEntry[]> {
  return executor.execute<WeightEntry>(
    'SELECT id, date, kg FROM weight_entries WHERE date BETWEEN ? AND ? ORDER BY date',
    [startDate, endDate],
  );
}

export async function findLatestWeightEntry(executor: SqlExecutor): Promise<WeightEntry | null> {
  const [entry] = await executor.execute<WeightEntry>(
    'SELECT id, date, kg FROM weight_entries ORDER BY date DESC LIMIT 1',
  );
  return entry ?? null;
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

/** Returns up to `limit` entries, newest first. With a null `beforeDate`, the latest ones. */
export function listWeightEntriesBefore(
  executor: SqlExecutor,
  beforeDate: LocalDate | null,
  limit: number,
): Promise<ListedWeightEntry[]> {
  return executor.execute<ListedWeightEntry>(
    `SELECT id, date, kg,
       (SELECT kg FROM weight_entries WHERE date < entry.date ORDER BY date DESC LIMIT 1)
         AS previousKg
     FROM weight_entries AS entry
     WHERE date < coalesce(?, '9999-12-31') ORDER BY date DESC LIMIT ?`,
    [beforeDate, limit],
  );
}

/** Selects one JSON value, which is quicker to transfer than thousands of rows. */
export async function listAllWeights(executor: SqlExecutor): Promise<DatedWeight[]> {
  const [row] = await executor.execute<{ json: string }>(
    `SELECT json_group_array(json_object('date', date, 'kg', kg) ORDER BY date) AS json
     FROM weight_entries`,
  );
  return JSON.parse(row?.json ?? '[]') as DatedWeight[];
}

/** Returns the date of the first entry, since the target was set, that is at or past it. */
export async function findTargetReachedDate(
  executor: SqlExecutor,
  target: WeightTarget,
): Promise<LocalDate | null> {
  const { minKg, maxKg } = getReachedRange(target);
  const [row] = await executor.execute<{ date: LocalDate }>(
    'SELECT date FROM weight_entries WHERE date >= ? AND kg BETWEEN ? AND ? ORDER BY date LIMIT 1',
    [target.startDate, minKg, maxKg],
  );
  return row?.date ?? null;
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

export async function deleteWeightEntry(executor: SqlExecutor, id: string): Promise<void> {
  await executor.execute('DELETE FROM weight_entries WHERE id = ?', [id]);
}
