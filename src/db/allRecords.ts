import type { BackupRecords, RecordCounts } from '../domain/backup/backup';
import { packStepDays, unpackStepDay } from '../domain/backup/packedStepDays';
import type { DateRange } from '../domain/dates';
import type { Database, SqlExecutor } from '../platform/database';
import { insertBadges, listBadges } from './badges';
import { insertCoachMessages, listLatestCoachMessages } from './coachMessages';
import { listMeals, upsertMeals } from './meals';
import { listStepDays, recalculateStepDays } from './stepDays';
import { listStepIntervals, mergeStepIntervals } from './stepIntervals';
import { listWeightEntries, upsertWeightEntries } from './weightEntries';
import { listWorkouts, upsertWorkouts } from './workouts';

const ALL_DATES: DateRange = { startDate: '0000-01-01', endDate: '9999-12-31' };
/** SQLite reads a negative LIMIT as none. */
const NO_LIMIT = -1;

export async function countAllRecords(executor: SqlExecutor): Promise<RecordCounts> {
  const [counts] = await executor.execute<RecordCounts>(
    `SELECT (SELECT count(*) FROM step_days) AS stepDays,
            (SELECT count(*) FROM meals) AS meals,
            (SELECT count(*) FROM workouts) AS workouts,
            (SELECT count(*) FROM weight_entries) AS weightEntries,
            (SELECT count(*) FROM badges) AS badges,
            (SELECT count(*) FROM coach_messages) AS coachMessages`,
  );
  return counts as RecordCounts;
}

export async function readAllRecords(transaction: SqlExecutor): Promise<BackupRecords> {
  const stepDays = await listStepDays(transaction, ALL_DATES);
  const badges = await listBadges(transaction);
  const coachMessages = await listLatestCoachMessages(transaction, { limit: NO_LIMIT });
  return {
    stepDays: packStepDays(stepDays, await listStepIntervals(transaction, ALL_DATES)),
    meals: await listMeals(transaction, ALL_DATES),
    workouts: await listWorkouts(transaction, ALL_DATES),
    weightEntries: await listWeightEntries(transaction, ALL_DATES),
    badges: badges.map(({ code, earnedDate }) => ({ code, earnedDate })),
    coachMessages: coachMessages.reverse(),
  };
}

/** Leaves out the meals, workouts and weights that are stored, since the user can edit those. */
export async function omitStoredRecords(
  executor: SqlExecutor,
  records: BackupRecords,
): Promise<BackupRecords> {
  const mealIds = await selectKeys(executor, 'SELECT id AS key FROM meals');
  const workoutIds = await selectKeys(executor, 'SELECT id AS key FROM workouts');
  const weightIds = await selectKeys(executor, 'SELECT id AS key FROM weight_entries');
  const weightDates = await selectKeys(executor, 'SELECT date AS key FROM weight_entries');
  return {
    ...records,
    meals: records.meals.filter(({ id }) => !mealIds.has(id)),
    workouts: records.workouts.filter(({ id }) => !workoutIds.has(id)),
    weightEntries: records.weightEntries.filter(
      ({ id, date }) => !weightIds.has(id) && !weightDates.has(date),
    ),
  };
}

export function getStoredPhotoPaths(executor: SqlExecutor): Promise<Set<string>> {
  return selectKeys(executor, 'SELECT photo_path AS key FROM meals WHERE photo_path IS NOT NULL');
}

async function selectKeys(executor: SqlExecutor, sql: string): Promise<Set<string>> {
  const rows = await executor.execute<{ key: string }>(sql);
  return new Set(rows.map(row => row.key));
}

/** A stored interval keeps the greater count, and a stored date keeps its goal. */
export async function writeAllRecords(
  transaction: SqlExecutor,
  records: BackupRecords,
  nowMs: number,
): Promise<void> {
  const intervals = records.stepDays.flatMap(unpackStepDay);
  const changedDates = new Set(await mergeStepIntervals(transaction, intervals));
  const changedDays = records.stepDays
    .filter(({ date }) => changedDates.has(date))
    .map(({ date, stepGoal }) => ({ date, stepGoal }));
  await recalculateStepDays(transaction, changedDays, nowMs);
  await upsertMeals(transaction, records.meals);
  await upsertWorkouts(transaction, records.workouts);
  await upsertWeightEntries(transaction, records.weightEntries);
  await insertBadges(transaction, records.badges, { isCelebrated: true });
  await insertCoachMessages(transaction, records.coachMessages);
}

/** Keeps `analysis_usage`, so that a deletion does not renew the free allowance. */
export async function deleteAllRecords(database: Database): Promise<void> {
  // Without this, SQLite leaves the content of deleted rows in the file's free pages.
  await database.execute('PRAGMA secure_delete = ON');
  await database.runInTransaction(async transaction => {
    const tableNames = await selectKeys(
      transaction,
      "SELECT name AS key FROM sqlite_schema WHERE type = 'table' AND name <> 'analysis_usage'",
    );
    for (const tableName of tableNames) {
      await transaction.execute(`DELETE FROM "${tableName}"`);
    }
  });
  // Rebuilding the file also drops the free pages of rows that were deleted earlier.
  await database.execute('VACUUM');
}
