import type { Dependencies } from '../platform/dependencies';
import { awardBadges } from './badges/awardBadges';
import { getProfile } from './profile';
import { rescheduleReminders } from './reminders/rescheduleReminders';
import { writeWidgetSnapshot } from './widget/writeWidgetSnapshot';

/** Brings badges, the widget snapshot and reminders up to date. It runs after every change. */
export function refreshDerivedState(dependencies: Dependencies): Promise<void> {
  return dependencies.locks.runExclusive('derivedState', async () => {
    const { isOnboarded } = await getProfile(dependencies);
    if (isOnboarded) {
      await awardBadges(dependencies);
      await Promise.all([writeWidgetSnapshot(dependencies), rescheduleReminders(dependencies)]);
    }
  });
}
