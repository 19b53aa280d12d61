import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import type { FakeDependencies } from '../../dev/fakes/createFakeDependencies';
import { writeAllRecords } from '../db/allRecords';
import type { Backup, BackupRecords } from '../domain/backup/backup';
import type { Meal, MealItem } from '../domain/meals';
import { createDefaultProfile } from '../domain/profile';
import { DEFAULT_REMINDER_SETTINGS } from '../domain/reminders/reminderSettings';
import type { Workout } from '../domain/workouts';
import { exportBackup } from '../services/backup/exportBackup';
import { importBackup } from '../services/backup/importBackup';
import { pickBackup, type PickedBackup } from '../services/backup/pickBackup';

export const ITEM: MealItem = {
  name: 'Crème brûlée',
  grams: 120.5,
  kcal: 340,
  proteinG: 5,
  carbsG: 28,
  fatG: 23,
  portionLabel: null,
};

export const PHOTO_MEAL: Meal = {
  id: 'meal-1',
  date: '2027-01-05',
  eatenAtMs: Date.parse('2027-01-05T12:30+01:00'),
  photoPath: 'photos/meal-1.jpg',
  source: 'ai',
  status: 'complete',
  items: [ITEM],
};

export const WORKOUT: Workout = {
  id: 'workout-1',
  date: '2027-01-05',
  startedAtMs: Date.parse('2027-01-05T18:00+01:00'),
  type: 'run',
  durationMin: 30,
  distanceKm: 5.2,
  kcal: 390,
  isKcalCustom: true,
  source: 'manual',
};

export const STEP_DAY = {
  date: '2027-01-05',
  stepGoal: 5000,
  startMs: Date.parse('2027-01-05T09:00+01:00'),
  stepCounts: [4000, 0, 2000],
};

export const WEIGHT_ENTRY = { id: 'weight-1', date: '2027-01-05', kg: 80.5 };

/** Returns a backup with one record of each kind. */
export function createBackup(records: Partial<BackupRecords> = {}): Backup {
  return {
    format: 'stepmint-backup',
    version: 1,
    exportedAtMs: Date.parse('2027-01-06T12:00+01:00'),
    settings: {
      profile: { ...createDefaultProfile('GB'), isOnboarded: true, stepGoal: 5000 },
      reminderSettings: { ...DEFAULT_REMINDER_SETTINGS, weighInTime: '07:30' },
      widgetChoice: 'calories',
    },
    records: {
      stepDays: [STEP_DAY],
      meals: [PHOTO_MEAL],
      workouts: [WORKOUT],
      weightEntries: [WEIGHT_ENTRY],
      badges: [{ code: 'firstGoal', earnedDate: '2027-01-05' }],
      coachMessages: [{ id: 'message-1', role: 'user', text: 'Hello', createdAtMs: 1000 }],
      ...records,
    },
  };
}

/** Stores the records of `createBackup`, with the meal's photo. */
export async function seedRecords(
  { clock, database, files }: FakeDependencies,
  records?: Partial<BackupRecords>,
) {
  await writeAllRecords(database, createBackup(records).records, clock.getNowMs());
  await files.writeFile('photos/meal-1.jpg', 'photo', 'utf8');
}

export function createZip(textByPath: Record<string, string>) {
  const entries = Object.entries(textByPath).map(([path, text]) => [path, strToU8(text)]);
  return zipSync(Object.fromEntries(entries));
}

export function readZip(zip: Uint8Array): Record<string, string> {
  const entries = Object.entries(unzipSync(zip)).map(([path, bytes]) => [path, strFromU8(bytes)]);
  return Object.fromEntries(entries);
}

export function createBackupZip(backup: unknown = createBackup()) {
  return createZip({ 'backup.json': JSON.stringify(backup), 'photos/meal-1.jpg': 'photo' });
}

export function selectZip({ documentPicker }: FakeDependencies, zip = createBackupZip()) {
  documentPicker.selectedDocument = { name: 'stepmint.zip', bytes: zip };
}

/** Returns the bytes that reach the share sheet. */
export async function exportZip(dependencies: FakeDependencies) {
  await exportBackup(dependencies, () => {});
  return dependencies.files.getBytes(dependencies.shareSheet.sharedFiles.at(-1)?.path ?? '');
}

export async function importZip(
  dependencies: FakeDependencies,
  zip = createBackupZip(),
  options = { shouldRestoreSettings: true },
) {
  selectZip(dependencies, zip);
  const { content } = (await pickBackup(dependencies)) as PickedBackup;
  return importBackup(dependencies, { backup: content, ...options });
}

/** Returns the rows of every table without using the export's queries. */
export async function dumpTables({ database }: FakeDependencies) {
  const tables = await database.execute<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const rowsByTable: Record<string, unknown[]> = {};
  for (const { name } of tables) {
    // A step day's write time describes this phone, not the record.
    const columns = name === 'step_days' ? 'date, step_count, step_goal' : '*';
    rowsByTable[name] = await database.execute(`SELECT ${columns} FROM ${name} ORDER BY 1, 2`);
  }
  return rowsByTable;
}

export async function countRows(dependencies: FakeDependencies) {
  return Object.values(await dumpTables(dependencies)).flat().length;
}
