import type { Database } from '../../src/platform/database';
import type { Dependencies } from '../../src/platform/dependencies';
import { createLocks } from '../../src/utils/locks';
import { createFakeApiClients } from './api/createFakeApiClients';
import { FakeAdSlot } from './FakeAdSlot';
import { FakeBilling } from './FakeBilling';
import type { FakeClock } from './FakeClock';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import {
  FakeAppLifecycle,
  FakeHaptics,
  FakeLinks,
  FakeLocale,
  FakeNetworkStatus,
  FakeShareSheet,
  FakeWidgetWriter,
} from './fakeDevice';
import { FakeArchiver, FakeDocumentPicker, FakeFileStorage } from './fakeFiles';
import { FakeNotifier } from './FakeNotifier';
import { FakePhotoPicker } from './FakePhotoPicker';
import { FakeStepSource } from './FakeStepSource';
import { FakeKeyValueStorage, FakeTokenStorage } from './fakeStorage';

interface Options {
  clock: FakeClock;
  database: Database;
  files?: FakeFileStorage;
}

export function createFakeDependencies({
  clock,
  database,
  files = new FakeFileStorage(),
}: Options) {
  const networkStatus = new FakeNetworkStatus();
  const tokenStorage = new FakeTokenStorage();

  return {
    apiUrl: 'https://api.stepmint.example',
    api: createFakeApiClients({ clock, networkStatus, tokenStorage }),
    appLifecycle: new FakeAppLifecycle(),
    archiver: new FakeArchiver(files),
    billing: new FakeBilling(clock),
    clock,
    database,
    deletionTokenStorage: new FakeTokenStorage(),
    documentPicker: new FakeDocumentPicker(files),
    files,
    haptics: new FakeHaptics(),
    links: new FakeLinks(),
    locale: new FakeLocale(),
    locks: createLocks(),
    networkStatus,
    notifier: new FakeNotifier(clock),
    photoPicker: new FakePhotoPicker(),
    shareSheet: new FakeShareSheet(),
    stepSource: new FakeStepSource(),
    storage: new FakeKeyValueStorage(),
    tokenStorage,
    widgetWriter: new FakeWidgetWriter(),
    AdSlot: FakeAdSlot,
    DateTimePicker: FakeDateTimePicker,
  } satisfies Dependencies;
}

export type FakeDependencies = ReturnType<typeof createFakeDependencies>;
