import type { ComponentType } from 'react';
import type { ApiClients } from '../api/apiClients';
import type { Locks } from '../utils/locks';
import type { Billing } from './billing';
import type { Database } from './database';
import type {
  AppLifecycle,
  Clock,
  DateTimePickerProps,
  DeviceLocale,
  Haptics,
  Links,
  NetworkStatus,
  ShareSheet,
} from './device';
import type { Archiver, DocumentPicker, FileStorage } from './files';
import type { Notifier } from './notifier';
import type { PhotoPicker } from './photoPicker';
import type { StepSource } from './stepSource';
import type { KeyValueStorage, TokenStorage } from './storage';
import type { WidgetWriter } from './widgetWriter';

/** Everything that the app needs from outside itself. Each entry point builds one. */
export interface Dependencies {
  /** The server's origin, without a trailing slash. It also serves the invite and legal pages. */
  apiUrl: string;
  api: ApiClients;
  appLifecycle: AppLifecycle;
  archiver: Archiver;
  billing: Billing;
  clock: Clock;
  database: Database;
  /** Holds the token of an account whose deletion has not reached the server yet. */
  deletionTokenStorage: TokenStorage;
  documentPicker: DocumentPicker;
  files: FileStorage;
  haptics: Haptics;
  links: Links;
  locale: DeviceLocale;
  /** Shared by the UI and the background task, so that their operations cannot race. */
  locks: Locks;
  networkStatus: NetworkStatus;
  notifier: Notifier;
  photoPicker: PhotoPicker;
  shareSheet: ShareSheet;
  stepSource: StepSource;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  widgetWriter: WidgetWriter;
  AdSlot: ComponentType;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
