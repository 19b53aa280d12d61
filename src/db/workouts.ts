import type { DateRange, LocalDate } from '../domain/dates';
import type { Workout } from '../domain/workouts';
import type { SqlExecutor } from '../platform/database';

interface WorkoutRow {
  id: string;
  date: string;
  started_at_ms: number;
  type: Workout['type'];
  duration_min: number;
  distance_km: number | null;
  kcal: number;
  is_kcal_custom: number;
  source: Workout['source'];
}

function mapWorkoutRow(row: WorkoutRow): Workout {
  return {
    id: row.id,
    date: row.date,
    startedAtMs: row.started_at_ms,
    type: row.type,
    durationMin: row.duration_min,
    distanceKm: row.distance_km,
    kcal: row.kcal,
    isKcalCustom: row.is_kcal_custom === 1,
    source: row.source,
  };
}

export async function listWorkouts(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<Workout[]> {
  const rows = await executor.execute<WorkoutRow>(
    'SELECT * FROM workouts WHERE date BETWEEN ? AND ? ORDER BY date, started_at_ms',
    [startDate, endDate],
  );
  return rows.map(mapWorkoutRow);
}

export async function upsertWorkouts(executor: SqlExecutor, workouts: Workout[]): Promise<void> {
  await executor.execute(
    `REPLACE INTO workouts
       (id, date, started_at_ms, type, duration_min, distance_km, kcal, is_kcal_custom, source)
     SELECT value ->> 'id', value ->> 'date', value ->> 'startedAtMs', value ->> 'type',
            value ->> 'durationMin', value ->> 'distanceKm', value ->> 'kcal',
            value ->> 'isKcalCustom', value ->> 'source'
     FROM json_each(?)`,
    [JSON.stringify(workouts)],
  );
}

export async function findWorkout(executor: SqlExecutor, id: string): Promise<Workout | null> {
  const [row] = await executor.execute<WorkoutRow>('SELECT * FROM workouts WHERE id = ?', [id]);
  return row ? mapWorkoutRow(row) : null;
}

/** Returns the date of the latest workout on or before `maxDate`. */
export async function findLastWorkoutDate(
  executor: SqlExecutor,
  maxDate: LocalDate,
): Promise<LocalDate | null> {
  const [row] = await executor.execute<{ date: string | null }>(
    'SELECT max(date) AS date FROM workouts WHERE date <= ?',
    [maxDate],
  );
  return row?.date ?? null;
}

export async function deleteWorkout(executor: SqlExecutor, id: string): Promise<void> {
  await executor.execute('DELETE FROM workouts WHERE id = ?', [id]);
}
