import type { WidgetSnapshot } from '../../src/domain/widgetSnapshot';
import type {
  AppLifecycle,
  DeviceLocale,
  Haptics,
  Links,
  NetworkStatus,
  ShareSheet,
} from '../../src/platform/device';
import type { Unsubscribe } from '../../src/platform/subscription';
import type { WidgetWriter } from '../../src/platform/widgetWriter';
import { Emitter } from './Emitter';

export class FakeAppLifecycle implements AppLifecycle {
  private readonly changes = new Emitter<boolean>();

  setForeground(isForeground: boolean): void {
    this.changes.emit(isForeground);
  }

  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }
}

export class FakeNetworkStatus implements NetworkStatus {
  readonly state = { isOnline: true };
  private readonly changes = new Emitter<boolean>();

  setOnline(isOnline: boolean): void {
    this.state.isOnline = isOnline;
    this.changes.emit(isOnline);
  }

  async isOnline(): Promise<boolean> {
    return this.state.isOnline;
  }

  subscribeToConnection(listener: (isOnline: boolean) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }
}

export class FakeLocale implements DeviceLocale {
  constructor(readonly state = { countryCode: 'GB' }) {}

  getCountryCode(): string {
    return this.state.countryCode;
  }

  uses24HourClock(): boolean {
    return this.state.countryCode !== 'US';
  }
}

export class FakeLinks implements Links {
  launchUrl: string | null = null;
  systemSettingsOpenCount = 0;
  readonly openedUrls: string[] = [];
  private readonly incomingUrls = new Emitter<string>();

  receiveUrl(url: string): void {
    this.incomingUrls.emit(url);
  }

  async getLaunchUrl(): Promise<string | null> {
    return this.launchUrl;
  }

  subscribeToUrls(listener: (url: string) => void): Unsubscribe {
    return this.incomingUrls.subscribe(listener);
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  async openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount += 1;
  }
}

export class FakeShareSheet implements ShareSheet {
  readonly sharedLinks: { message: string; url: string }[] = [];
  readonly sharedFiles: { path: string; mimeType: string }[] = [];

  async shareLink(link: { message: string; url: string }): Promise<void> {
    this.sharedLinks.push(link);
  }

  async shareFile(file: { path: string; mimeType: string }): Promise<void> {
    this.sharedFiles.push(file);
  }
}

export class FakeHaptics implements Haptics {
  readonly playedTypes: string[] = [];

  playFeedback(type: 'success' | 'selection'): void {
    this.playedTypes.push(type);
  }
}

export class FakeWidgetWriter implements WidgetWriter {
  snapshot: WidgetSnapshot | null = null;

  async writeSnapshot(snapshot: WidgetSnapshot): Promise<void> {
    this.snapshot = snapshot;
  }

  async clearSnapshot(): Promise<void> {
    this.snapshot = null;
  }
}
