import {
  type ReminderSchedule,
  reminderScheduleRecord,
} from '../../db/records/reminderScheduleRecord';
import { reminderSettingsRecord } from '../../db/records/reminderSettingsRecord';
import { listWeightEntries } from '../../db/weightEntries';
import { toLocalDate } from '../../domain/dates';
import {
  getWeighInRange,
  planReminders,
  type ReminderPlan,
} from '../../domain/reminders/planReminders';
import type { ReminderSettings } from '../../domain/reminders/reminderSettings';
import type { Dependencies } from '../../platform/dependencies';
import type { LocalNotification } from '../../platform/notifier';
import { applySchedule } from './applySchedule';
import { createNudge, createWeighInReminders } from './createNotifications';
import { getRecentSteps } from './getRecentSteps';
import { IMMEDIATE_NUDGE_ID, SCHEDULED_NUDGE_ID } from './notificationIds';

/** Plans the reminders again, and applies what changed. It runs once a second during a walk. */
export function rescheduleReminders(dependencies: Dependencies): Promise<void> {
  const { clock, database, locks, notifier, stepSource, storage } = dependencies;

  return locks.runExclusive('reminders', async () => {
    const nowMs = clock.getNowMs();
    const today = toLocalDate(nowMs);
    const [previous, settings, stepStatus, weightEntries] = await Promise.all([
      reminderScheduleRecord.read(storage),
      getEffectiveSettings(dependencies),
      stepSource.getStatus(),
      listWeightEntries(database, getWeighInRange(today)),
    ]);
    const trackingResumedAtMs =
      stepStatus === 'granted' ? (previous.trackingResumedAtMs ?? nowMs) : null;
    const lastNudgeAtMs = await getLastNudgeTime(dependencies, previous);
    const weighedDates = weightEntries.map(entry => entry.date);

    const plan = planReminders({
      settings,
      nowMs,
      steps: await getRecentSteps(dependencies, { ...settings, trackingResumedAtMs }),
      lastNudgeAtMs,
      weighedDates,
      maxDeliveryDelayMs: notifier.getMaxDeliveryDelayMs(),
    });
    const planned = await createPlannedNotifications(dependencies, plan);
    // Today's weigh-in reminder stays on screen after its time, until the weight is logged.
    const isWeighInOpen = settings.weighInTime !== null && !weighedDates.includes(today);

    await applySchedule(dependencies, previous, {
      notifications: isWeighInOpen ? keepDisplayedWeighIn(planned, previous, nowMs) : planned,
      nextNudgeAtMs: plan.nextNudgeAtMs,
      nextWeighInAtMs: plan.weighInTimesMs[0] ?? null,
      lastNudgeAtMs: plan.isNudgeDueNow ? nowMs : lastNudgeAtMs,
      trackingResumedAtMs,
    });
    // This comes after its time is stored, so that a failed write cannot repeat the nudge.
    if (plan.isNudgeDueNow) {
      const nudge = await createNudge(dependencies, { id: IMMEDIATE_NUDGE_ID, dueAtMs: nowMs });
      await notifier.scheduleNotification(nudge);
    }
  });
}

/** Without the notification permission, every reminder is off. */
async function getEffectiveSettings({
  notifier,
  storage,
}: Dependencies): Promise<ReminderSettings> {
  const settings = await reminderSettingsRecord.read(storage);
  const isPermitted = (await notifier.getPermissionStatus()) === 'granted';
  return isPermitted ? settings : { ...settings, isNudgeEnabled: false, weighInTime: null };
}

/** The system does not report when it delivered a nudge, so this is the latest possible time. */
async function getLastNudgeTime(
  { clock, notifier }: Dependencies,
  { notifications, lastNudgeAtMs }: ReminderSchedule,
): Promise<number | null> {
  const nowMs = clock.getNowMs();
  const nudge = notifications.find(({ id }) => id === SCHEDULED_NUDGE_ID);
  const isDelivered =
    nudge !== undefined &&
    nudge.dueAtMs <= nowMs &&
    !(await notifier.getScheduledIds()).includes(nudge.id);
  const latestMs = isDelivered ? nudge.dueAtMs + notifier.getMaxDeliveryDelayMs() : lastNudgeAtMs;
  return latestMs === null ? null : Math.min(latestMs, nowMs);
}

/** Adds today's delivered reminder, unless `planned` has replaced it with one at a later time. */
function keepDisplayedWeighIn(
  planned: LocalNotification[],
  previous: ReminderSchedule,
  nowMs: number,
): LocalNotification[] {
  const displayed = previous.notifications.filter(
    ({ id, target, dueAtMs }) =>
      target === 'logWeight' &&
      dueAtMs <= nowMs &&
      toLocalDate(dueAtMs) === toLocalDate(nowMs) &&
      !planned.some(notification => notification.id === id),
  );
  return [...displayed, ...planned];
}

async function createPlannedNotifications(
  dependencies: Dependencies,
  { nudgeAlarmAtMs: dueAtMs, weighInTimesMs }: ReminderPlan,
): Promise<LocalNotification[]> {
  const weighIns = await createWeighInReminders(dependencies, weighInTimesMs);
  return dueAtMs === null
    ? weighIns
    : [await createNudge(dependencies, { id: SCHEDULED_NUDGE_ID, dueAtMs }), ...weighIns];
}
