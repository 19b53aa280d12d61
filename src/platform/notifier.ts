import type { PermissionStatus } from './permissions';
import type { Unsubscribe } from './subscription';

/** The screen that a press on the notification opens. */
export type NotificationTarget = 'today' | 'logWeight';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
  dueAtMs: number;
}

export interface Notifier {
  /** How long after `dueAtMs` the system can deliver a scheduled notification. */
  getMaxDeliveryDelayMs(): number;
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Replaces the notification with the same id. Shows it at once if `dueAtMs` has passed. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Cancels the notification if it is scheduled, and removes it if it is displayed. */
  cancelNotification(id: string): Promise<void>;
  /** Returns the ids of the notifications that the system has not delivered yet. */
  getScheduledIds(): Promise<string[]>;
  /** Returns the target of the notification whose press launched the app. */
  getLaunchTarget(): Promise<NotificationTarget | null>;
  subscribeToPresses(listener: (target: NotificationTarget) => void): Unsubscribe;
}
