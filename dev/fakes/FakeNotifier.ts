import type { Clock } from '../../src/platform/device';
import type { LocalNotification, NotificationTarget, Notifier } from '../../src/platform/notifier';
import type { PermissionStatus } from '../../src/platform/permissions';
import type { Unsubscribe } from '../../src/platform/subscription';
import { Emitter } from './Emitter';

interface State {
  permissionStatus: PermissionStatus;
  /** The user's answer to the permission dialog. */
  permissionAnswer: 'granted' | 'denied';
  launchTarget: NotificationTarget | null;
  /** How late each scheduled notification arrives, as with Android's inexact alarms. */
  deliveryDelayMs: number;
  scheduled: LocalNotification[];
  /** `dueAtMs` is the time of the delivery. */
  delivered: LocalNotification[];
}

/** Delivers each scheduled notification when the clock passes its due time. */
export class FakeNotifier implements Notifier {
  readonly state: State;
  readonly calls: { method: 'schedule' | 'cancel'; id: string }[] = [];
  private readonly presses = new Emitter<NotificationTarget>();

  constructor(
    private readonly clock: Clock,
    state: Partial<State> = {},
  ) {
    this.state = {
      permissionStatus: 'granted',
      permissionAnswer: 'granted',
      launchTarget: null,
      deliveryDelayMs: 0,
      scheduled: [],
      delivered: [],
      ...state,
    };
  }

  getScheduledNotifications(): LocalNotification[] {
    this.deliverDueNotifications();
    return this.state.scheduled;
  }

  /** Returns every delivery so far, including notifications that were removed since. */
  getDeliveredNotifications(): LocalNotification[] {
    this.deliverDueNotifications();
    return this.state.delivered;
  }

  pressNotification(target: NotificationTarget): void {
    this.presses.emit(target);
  }

  getMaxDeliveryDelayMs(): number {
    return this.state.deliveryDelayMs;
  }

  async getPermissionStatus(): Promise<PermissionStatus> {
    return this.state.permissionStatus;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.state.permissionStatus === 'undetermined') {
      this.state.permissionStatus = this.state.permissionAnswer;
    }
    return this.state.permissionStatus;
  }

  async scheduleNotification(notification: LocalNotification): Promise<void> {
    this.calls.push({ method: 'schedule', id: notification.id });
    this.removeScheduledNotification(notification.id);
    const nowMs = this.clock.getNowMs();
    if (notification.dueAtMs <= nowMs) {
      this.state.delivered.push({ ...notification, dueAtMs: nowMs });
    } else {
      this.state.scheduled.push(notification);
      this.state.scheduled.sort((first, second) => first.dueAtMs - second.dueAtMs);
    }
  }

  async cancelNotification(id: string): Promise<void> {
    this.calls.push({ method: 'cancel', id });
    this.removeScheduledNotification(id);
  }

  async getScheduledIds(): Promise<string[]> {
    return this.getScheduledNotifications().map(notification => notification.id);
  }

  async getLaunchTarget(): Promise<NotificationTarget | null> {
    return this.state.launchTarget;
  }

  subscribeToPresses(listener: (target: NotificationTarget) => void): Unsubscribe {
    return this.presses.subscribe(listener);
  }

  private removeScheduledNotification(id: string): void {
    this.state.scheduled = this.getScheduledNotifications().filter(other => other.id !== id);
  }

  private deliverDueNotifications(): void {
    const { delivered, deliveryDelayMs, scheduled } = this.state;
    const latestDueAtMs = this.clock.getNowMs() - deliveryDelayMs;
    for (const notification of scheduled.filter(({ dueAtMs }) => dueAtMs <= latestDueAtMs)) {
      delivered.push({ ...notification, dueAtMs: notification.dueAtMs + deliveryDelayMs });
    }
    this.state.scheduled = scheduled.filter(({ dueAtMs }) => dueAtMs > latestDueAtMs);
  }
}
