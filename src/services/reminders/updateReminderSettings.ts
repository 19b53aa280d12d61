import { reminderSettingsRecord } from '../../db/records/reminderSettingsRecord';
import type { ReminderSettings } from '../../domain/reminders/reminderSettings';
import type { Dependencies } from '../../platform/dependencies';

export function updateReminderSettings(
  { locks, storage }: Dependencies,
  changes: Partial<ReminderSettings>,
): Promise<void> {
  return locks.runExclusive('reminderSettings', async () => {
    const settings = await reminderSettingsRecord.read(storage);
    await reminderSettingsRecord.write(storage, { ...settings, ...changes });
  });
}
