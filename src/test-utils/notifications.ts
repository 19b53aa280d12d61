import { format } from 'date-fns/format';
import type { FakeDependencies } from '../../dev/fakes/createFakeDependencies';
import type { LocalNotification } from '../platform/notifier';
import { runBackgroundSync } from '../services/runBackgroundSync';

function formatDueTime({ dueAtMs }: LocalNotification) {
  return format(dueAtMs, "yyyy-MM-dd'T'HH:mm");
}

export function listScheduledTimes({ notifier }: FakeDependencies) {
  return notifier.getScheduledNotifications().map(formatDueTime);
}

export function listDeliveryTimes({ notifier }: FakeDependencies) {
  return notifier.getDeliveredNotifications().map(formatDueTime);
}

/** Runs the background task at each local time, in order. */
export async function syncAt(dependencies: FakeDependencies, ...times: string[]) {
  for (const time of times) {
    dependencies.clock.setNow(time);
    await runBackgroundSync(dependencies);
  }
}
