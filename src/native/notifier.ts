import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';
import { HOUR_MS } from '../domain/dates';
import { i18n } from '../i18n';
import type { Clock } from '../platform/device';
import type { LocalNotification, NotificationTarget, Notifier } from '../platform/notifier';
import type { PermissionStatus } from '../platform/permissions';
import { colors } from '../theme';
import type { PermissionHistory } from './permissionHistory';

/** The library rejects a trigger time that passes before it is registered. */
const MIN_TRIGGER_DELAY_MS = 2000;
const CHANNEL_ID = 'reminders';

function getTarget(notification: Notification | undefined): NotificationTarget | null {
  const target = notification?.data?.target;
  return target === 'today' || target === 'logWeight' ? target : null;
}

async function createContent({
  id,
  title,
  body,
  target,
}: LocalNotification): Promise<Notification> {
  const channelId = await notifee.createChannel({
    id: CHANNEL_ID,
    name: i18n.t('system.reminderChannel'),
  });
  return {
    id,
    title,
    body,
    data: { target },
    android: {
      channelId,
      color: colors.primary,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

async function createTrigger(notification: LocalNotification): Promise<void> {
  await notifee.createTriggerNotification(await createContent(notification), {
    type: TriggerType.TIMESTAMP,
    timestamp: notification.dueAtMs,
    // Google Play reserves exact alarms for alarm and calendar apps.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
}

function isDue(dueAtMs: number, clock: Clock): boolean {
  return dueAtMs < clock.getNowMs() + MIN_TRIGGER_DELAY_MS;
}

/** A force stop cancels Android's alarms, and the library sets them again only after a reboot. */
async function restoreAlarms(clock: Clock): Promise<void> {
  for (const { notification, trigger } of await notifee.getTriggerNotifications()) {
    const { id, title = '', body = '' } = notification;
    const target = getTarget(notification);
    if (id && target && 'timestamp' in trigger && !isDue(trigger.timestamp, clock)) {
      await createTrigger({ id, title, body, target, dueAtMs: trigger.timestamp });
    }
  }
}

/** Call this before the app renders: it registers the handler for presses in the background. */
export function createNotifier(permissionHistory: PermissionHistory, clock: Clock): Notifier {
  const pressListeners = new Set<(target: NotificationTarget) => void>();
  // Changes wait for this, so that it cannot bring back a cancelled or replaced notification.
  const alarmsRestored =
    Platform.OS === 'android'
      ? restoreAlarms(clock).catch(error => console.warn('Failed to restore the alarms', error))
      : Promise.resolve();

  async function handleEvent({ type, detail }: Event): Promise<void> {
    const target = getTarget(detail.notification);
    if (type === EventType.PRESS && target && pressListeners.size > 0) {
      pressListeners.forEach(listener => listener(target));
      // The library keeps each press until this call, and would replay it at the next launch.
      await notifee.getInitialNotification();
    }
  }
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  async function toStatus({
    authorizationStatus,
  }: NotificationSettings): Promise<PermissionStatus> {
    if (Platform.OS === 'ios' && authorizationStatus === AuthorizationStatus.DENIED) {
      return 'denied';
    }
    // Android's "Turn off" on a reminder blocks its channel and keeps the permission.
    if (await notifee.isChannelBlocked(CHANNEL_ID)) {
      return 'denied';
    }
    return permissionHistory.getStatus(authorizationStatus >= AuthorizationStatus.AUTHORIZED);
  }

  return {
    getPermissionStatus: async () => toStatus(await notifee.getNotificationSettings()),

    async requestPermission() {
      const settings = await notifee.requestPermission();
      await permissionHistory.recordRequest();
      return toStatus(settings);
    },

    async scheduleNotification(notification) {
      await alarmsRestored;
      if (isDue(notification.dueAtMs, clock)) {
        await notifee.cancelTriggerNotification(notification.id);
        await notifee.displayNotification(await createContent(notification));
      } else {
        await createTrigger(notification);
      }
    },

    async cancelNotification(id) {
      await alarmsRestored;
      await notifee.cancelNotification(id);
    },

    getMaxDeliveryDelayMs: () => (Platform.OS === 'android' ? HOUR_MS : 0),
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    getLaunchTarget: async () => getTarget((await notifee.getInitialNotification())?.notification),

    subscribeToPresses(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}
