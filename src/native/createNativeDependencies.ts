import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { PermissionsAndroid, Platform } from 'react-native';
import { createApiClients } from '../api/apiClients';
import { PremiumBanner } from '../components/premium/PremiumBanner';
import { createDatabase } from '../db/createDatabase';
import type { Dependencies } from '../platform/dependencies';
import type { StepSource } from '../platform/stepSource';
import type { KeyValueStorage } from '../platform/storage';
import { createLocks } from '../utils/locks';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { createAndroidStepSource } from './androidStepSource';
import { archiver } from './archiver';
import { createBilling } from './billing';
import {
  appLifecycle,
  clock,
  createNetworkStatus,
  haptics,
  links,
  locale,
  shareSheet,
} from './device';
import { documentPicker } from './documentPicker';
import { fileStorage } from './fileStorage';
import { getApiUrl } from './getApiUrl';
import { IosDateTimePicker } from './IosDateTimePicker';
import { createIosStepSource } from './iosStepSource';
import { createNotifier } from './notifier';
import { openSqliteConnection } from './openSqliteConnection';
import { createPermissionHistory } from './permissionHistory';
import { photoPicker } from './photoPicker';
import { getBillingModule } from './specs/NativeBilling';
import { getPedometerModule } from './specs/NativePedometer';
import { getStepCounterModule } from './specs/NativeStepCounter';
import { getWidgetsModule } from './specs/NativeWidgets';
import { createTokenStorage } from './tokenStorage';
import { createWidgetWriter } from './widgetWriter';

const IS_IOS = Platform.OS === 'ios';

function createStepSource(permissionStorage: KeyValueStorage): StepSource {
  if (IS_IOS) {
    return createIosStepSource(getPedometerModule(), clock);
  }
  return createAndroidStepSource({
    stepCounter: getStepCounterModule(),
    clock,
    permissionHistory: createPermissionHistory(permissionStorage, 'motion'),
    showPermissionDialog: () =>
      PermissionsAndroid.request('android.permission.ACTIVITY_RECOGNITION'),
  });
}

export function createNativeDependencies(): Dependencies {
  const apiUrl = getApiUrl();
  const tokenStorage = createTokenStorage('app.stepmint.token');
  // Separate from the user's records, because deleting those does not reset a permission.
  const permissionStorage = createAsyncStorage('permissions');

  return {
    apiUrl,
    api: createApiClients({ baseUrl: apiUrl, tokenStorage, clock }),
    appLifecycle,
    archiver,
    billing: createBilling(getBillingModule(), IS_IOS ? 'apple' : 'google', links),
    clock,
    database: createDatabase(openSqliteConnection),
    deletionTokenStorage: createTokenStorage('app.stepmint.deletionToken'),
    documentPicker,
    files: fileStorage,
    haptics,
    links,
    locale,
    locks: createLocks(),
    networkStatus: createNetworkStatus(),
    notifier: createNotifier(createPermissionHistory(permissionStorage, 'notifications'), clock),
    photoPicker,
    shareSheet,
    stepSource: createStepSource(permissionStorage),
    storage: createAsyncStorage('records'),
    tokenStorage,
    widgetWriter: createWidgetWriter(getWidgetsModule()),
    AdSlot: PremiumBanner,
    DateTimePicker: IS_IOS ? IosDateTimePicker : AndroidDateTimePicker,
  };
}
