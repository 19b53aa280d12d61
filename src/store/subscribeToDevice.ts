import { clearAllListeners } from '@reduxjs/toolkit';
import { MINUTE_MS, toLocalDate } from '../domain/dates';
import type { Dependencies } from '../platform/dependencies';
import type { Unsubscribe } from '../platform/subscription';
import type { AppStore } from './createStore';
import {
  appActivated,
  appBackgrounded,
  connectionChanged,
  dateChanged,
  notificationPressed,
  purchaseUpdated,
  urlOpened,
} from './events';

/** Dispatches the device's events, starting with those of the app's launch. */
export function subscribeToDevice(store: AppStore, dependencies: Dependencies): Unsubscribe {
  const { appLifecycle, billing, clock, links, networkStatus, notifier } = dependencies;
  const { dispatch } = store;
  let cancelDateCheck: Unsubscribe | undefined;

  // It runs on every full minute, because a clock or time-zone change also moves the date.
  function checkDate() {
    const nowMs = clock.getNowMs();
    const today = toLocalDate(nowMs);
    if (today !== store.getState().device.today) {
      dispatch(dateChanged(today));
    }
    cancelDateCheck?.();
    cancelDateCheck = clock.setTimer(MINUTE_MS - (nowMs % MINUTE_MS), checkDate);
  }

  function activateApp() {
    checkDate();
    dispatch(appActivated());
  }

  const unsubscribeFunctions = [
    appLifecycle.subscribeToForeground(isForeground =>
      isForeground ? activateApp() : dispatch(appBackgrounded()),
    ),
    billing.subscribeToPurchaseUpdates(() => dispatch(purchaseUpdated())),
    links.subscribeToUrls(url => dispatch(urlOpened(url))),
    networkStatus.subscribeToConnection(isOnline => dispatch(connectionChanged(isOnline))),
    notifier.subscribeToPresses(target => dispatch(notificationPressed(target))),
  ];

  activateApp();
  links.getLaunchUrl().then(url => url && dispatch(urlOpened(url)));
  networkStatus.isOnline().then(isOnline => !isOnline && dispatch(connectionChanged(false)));
  notifier.getLaunchTarget().then(target => target && dispatch(notificationPressed(target)));

  return () => {
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    cancelDateCheck?.();
    dispatch(clearAllListeners());
  };
}
