import {
  type ReminderSchedule,
  reminderScheduleRecord,
} from '../../db/records/reminderScheduleRecord';
import type { Dependencies } from '../../platform/dependencies';

function isEqualJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Calls the notifier for each difference. `next` is stored last, so a failed call is retried. */
export async function applySchedule(
  { notifier, storage }: Dependencies,
  previous: ReminderSchedule,
  next: ReminderSchedule,
): Promise<void> {
  if (isEqualJson(previous, next)) {
    return;
  }
  for (const { id } of previous.notifications) {
    if (!next.notifications.some(notification => notification.id === id)) {
      await notifier.cancelNotification(id);
    }
  }
  for (const notification of next.notifications) {
    const scheduled = previous.notifications.find(({ id }) => id === notification.id);
    if (!isEqualJson(scheduled, notification)) {
      await notifier.scheduleNotification(notification);
    }
  }
  await reminderScheduleRecord.write(storage, next);
}
