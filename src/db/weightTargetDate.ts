import type { LocalDate } from '../domain/dates';
import type { WeightTarget } from '../domain/weight';
import type { SqlExecutor } from '../platform/database';

/** Returns the date of the first entry, since the target was set, that is at or past it. */
export async function findTargetReachedDate(
  executor: SqlExecutor,
  { targetKg, startKg, startDate }: WeightTarget,
): Promise<LocalDate | null> {
  const [row] = await executor.execute<{ date: LocalDate }>(
    'SELECT date FROM weight_entries WHERE date >= ? AND (kg - ?) * ? >= 0 ORDER BY date LIMIT 1',
    [startDate, targetKg, targetKg > startKg ? 1 : -1],
  );
  return row?.date ?? null;
}
