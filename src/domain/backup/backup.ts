import type { EarnedBadge } from '../badges';
import type { CoachMessage } from '../coach';
import type { Meal } from '../meals';
import type { Profile } from '../profile';
import type { ReminderSettings } from '../reminders/reminderSettings';
import type { WeightEntry } from '../weight';
import type { WidgetChoice } from '../widgetSnapshot';
import type { Workout } from '../workouts';
import type { PackedStepDay } from './packedStepDays';

export const BACKUP_FILE_NAME = 'backup.json';
export const BACKUP_FORMAT = 'stepmint-backup';
export const BACKUP_VERSION = 1;

/** Fits ten years of five photos a day. It applies to the ZIP and to its unpacked contents. */
export const MAX_ARCHIVE_BYTES = 8_000_000_000;
/** Fits ten years of records several times over. The file is parsed in memory. */
export const MAX_BACKUP_JSON_BYTES = 50_000_000;

export interface BackupSettings {
  profile: Profile;
  reminderSettings: ReminderSettings;
  widgetChoice: WidgetChoice;
}

/** Each list is in ascending order of time. */
export interface BackupRecords {
  stepDays: PackedStepDay[];
  meals: Meal[];
  workouts: Workout[];
  weightEntries: WeightEntry[];
  badges: EarnedBadge[];
  coachMessages: CoachMessage[];
}

export type RecordCounts = Record<keyof BackupRecords, number>;

/** The content of `backup.json`, as docs/data-formats.md describes it. */
export interface Backup {
  format: typeof BACKUP_FORMAT;
  version: typeof BACKUP_VERSION;
  exportedAtMs: number;
  settings: BackupSettings;
  records: BackupRecords;
}

export function countBackupRecords(records: BackupRecords): RecordCounts {
  return {
    stepDays: records.stepDays.length,
    meals: records.meals.length,
    workouts: records.workouts.length,
    weightEntries: records.weightEntries.length,
    badges: records.badges.length,
    coachMessages: records.coachMessages.length,
  };
}

export function getPhotoPaths(meals: Meal[]): string[] {
  return meals.flatMap(meal => meal.photoPath ?? []);
}
