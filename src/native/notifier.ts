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
    id: 'reminders',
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

/** Call this before the app renders: it registers the handler for presses in the background. */
export function createNotifier(permissionHistory: PermissionHistory, clock: Clock): Notifier {
  const pressListeners = new Set<(target: NotificationTarget) => void>();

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
      const content = await createContent(notification);
      if (notification.dueAtMs < clock.getNowMs() + MIN_TRIGGER_DELAY_MS) {
        await notifee.cancelTriggerNotification(notification.id);
        await notifee.displayNotification(content);
      } else {
        await notifee.createTriggerNotification(content, {
          type: TriggerType.TIMESTAMP,
          timestamp: notification.dueAtMs,
          // Google Play reserves exact alarms for alarm and calendar apps.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        });
      }
    },

    cancelNotification: id => notifee.cancelNotification(id),
    getMaxDeliveryDelayMs: () => (Platform.OS === 'android' ? HOUR_MS : 0),
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    getLaunchTarget: async () => getTarget((await notifee.getInitialNotification())?.notification),

    subscribeToPresses(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}
