import type { LocalNotification } from '../../platform/notifier';
import { defineRecord } from './defineRecord';

export interface ReminderSchedule {
  /** What the notifier was last asked to schedule. */
  notifications: LocalNotification[];
  nextNudgeAtMs: number | null;
  nextWeighInAtMs: number | null;
  lastNudgeAtMs: number | null;
  /** When steps came back on: 0 if they were never off, and null while they are off. */
  trackingResumedAtMs: number | null;
}

/** Describes this phone's notifications, so an export leaves it out. */
export const reminderScheduleRecord = defineRecord<ReminderSchedule>('reminderSchedule', {
  notifications: [],
  nextNudgeAtMs: null,
  nextWeighInAtMs: null,
  lastNudgeAtMs: null,
  trackingResumedAtMs: 0,
});
