import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState, Linking, Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { getCountry, uses24HourClock } from 'react-native-localize';
import Share from 'react-native-share';
import type {
  AppLifecycle,
  Clock,
  DeviceLocale,
  Haptics,
  Links,
  NetworkStatus,
  ShareSheet,
} from '../platform/device';
import { fileStorage } from './fileStorage';
import { getAppLaunchModule } from './specs/NativeAppLaunch';
import { getTimeZoneModule } from './specs/NativeTimeZone';

export const clock: Clock = {
  getNowMs() {
    // Every date check and sync reads the clock first, so each one sees a time-zone change.
    getTimeZoneModule().resetCache();
    return Date.now();
  },
  setTimer(delayMs, callback) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};

export const locale: DeviceLocale = { getCountryCode: getCountry, uses24HourClock };

export const appLifecycle: AppLifecycle = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', state => {
      // An iOS app is `inactive`, and still visible, under a system dialog.
      if (state !== 'inactive') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};

/** An unknown state counts as online, so that a request is at least tried. */
function isOnline({ isConnected, isInternetReachable }: NetInfoState): boolean {
  return isConnected !== false && (Platform.OS === 'ios' || isInternetReachable !== false);
}

export function createNetworkStatus(): NetworkStatus {
  // On iOS, NetInfo would otherwise test reachability by polling a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isOnline: async () => isOnline(await NetInfo.fetch()),
    subscribeToConnection: listener => NetInfo.addEventListener(state => listener(isOnline(state))),
  };
}

export const links: Links = {
  getLaunchUrl: async () =>
    Platform.OS === 'ios' ? getAppLaunchModule().getLaunchUrl() : Linking.getInitialURL(),
  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', event => listener(event.url));
    return () => subscription.remove();
  },
  openUrl: url => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};

export const shareSheet: ShareSheet = {
  async shareLink({ message, url }) {
    await Share.open({ message, url, failOnCancel: false });
  },
  async shareFile({ path, mimeType }) {
    await Share.open({ url: fileStorage.getUri(path), type: mimeType, failOnCancel: false });
  },
};

export const haptics: Haptics = {
  playFeedback: type => trigger(type === 'success' ? 'notificationSuccess' : 'selection'),
};
