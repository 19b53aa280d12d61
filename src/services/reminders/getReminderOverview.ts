import { reminderScheduleRecord } from '../../db/records/reminderScheduleRecord';
import { reminderSettingsRecord } from '../../db/records/reminderSettingsRecord';
import { findNudgeTime } from '../../domain/reminders/findNudgeTime';
import type { ReminderSettings } from '../../domain/reminders/reminderSettings';
import type { Dependencies } from '../../platform/dependencies';
import type { PermissionStatus } from '../../platform/permissions';

export interface NextReminder {
  type: 'nudge' | 'weighIn';
  dueAtMs: number;
}

export interface ReminderOverview {
  settings: ReminderSettings;
  permissionStatus: PermissionStatus;
  nextReminder: NextReminder | null;
  /** False when the quiet hours and active days leave no whole inactivity window. */
  hasNudgeTime: boolean;
}

export async function getNextReminder({ storage }: Dependencies): Promise<NextReminder | null> {
  const { nextNudgeAtMs, nextWeighInAtMs } = await reminderScheduleRecord.read(storage);
  if (nextNudgeAtMs !== null && nextNudgeAtMs < (nextWeighInAtMs ?? Infinity)) {
    return { type: 'nudge', dueAtMs: nextNudgeAtMs };
  }
  return nextWeighInAtMs === null ? null : { type: 'weighIn', dueAtMs: nextWeighInAtMs };
}

export async function getReminderOverview(dependencies: Dependencies): Promise<ReminderOverview> {
  const { clock, notifier, storage } = dependencies;
  const [settings, permissionStatus, nextReminder] = await Promise.all([
    reminderSettingsRecord.read(storage),
    notifier.getPermissionStatus(),
    getNextReminder(dependencies),
  ]);
  const hasNudgeTime = findNudgeTime(settings, clock.getNowMs()) !== null;
  return { settings, permissionStatus, nextReminder, hasNudgeTime };
}
