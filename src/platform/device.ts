import type { Unsubscribe } from './subscription';

export interface Clock {
  getNowMs(): number;
  /** Calls `callback` once after `delayMs`, and returns a function that cancels the call. */
  setTimer(delayMs: number, callback: () => void): Unsubscribe;
}

export interface DeviceLocale {
  /** Returns the ISO 3166-1 alpha-2 code of the phone's region. */
  getCountryCode(): string;
  uses24HourClock(): boolean;
}

export interface AppLifecycle {
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface NetworkStatus {
  isOnline(): Promise<boolean>;
  subscribeToConnection(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Links {
  /** Returns the URL that launched the app. */
  getLaunchUrl(): Promise<string | null>;
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system's Settings app. */
  openSystemSettings(): Promise<void>;
}

/** Both methods also resolve when the user dismisses the sheet. */
export interface ShareSheet {
  shareLink(link: { message: string; url: string }): Promise<void>;
  shareFile(file: { path: string; mimeType: string }): Promise<void>;
}

export interface Haptics {
  playFeedback(type: 'success' | 'selection'): void;
}

/** The system picker is visible for as long as its component is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
