import { reminderScheduleRecord } from '../../db/records/reminderScheduleRecord';
import type { Dependencies } from '../../platform/dependencies';
import { NOTIFICATION_IDS } from './notificationIds';

/** Cancels every scheduled reminder and removes every displayed one. The settings are kept. */
export function cancelReminders({ locks, notifier, storage }: Dependencies): Promise<void> {
  return locks.runExclusive('reminders', async () => {
    await Promise.all(NOTIFICATION_IDS.map(id => notifier.cancelNotification(id)));
    await storage.removeItem(reminderScheduleRecord.key);
  });
}
