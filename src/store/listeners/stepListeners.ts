import { isAnyOf } from '@reduxjs/toolkit';
import { getLiveCountStartMs } from '../../services/steps/getLiveCountStartMs';
import { permissionApi } from '../endpoints/permissionEndpoints';
import { stepApi } from '../endpoints/stepEndpoints';
import { appActivated, appBackgrounded, dateChanged, recordsReplaced } from '../events';
import type { StartListening } from '../rootReducer';
import { liveCountReported, sourceStatusRead } from '../slices/stepsSlice';

/** The sensor can report every step. The ring shows each report, and syncs are throttled. */
const LIVE_SYNC_THROTTLE_MS = 1000;

const { syncSteps } = stepApi.endpoints;
const isTrackingRestart = isAnyOf(
  appActivated,
  dateChanged,
  recordsReplaced,
  permissionApi.endpoints.requestMotionPermission.matchFulfilled,
);

export function addStepListeners(startListening: StartListening): void {
  startListening({
    matcher: isTrackingRestart,
    async effect(_, { cancelActiveListeners, condition, dispatch, extra, getState, pause }) {
      cancelActiveListeners();
      const { stepSource } = extra;
      const status = await pause(stepSource.getStatus());
      dispatch(sourceStatusRead(status));
      if (status !== 'granted') {
        return;
      }

      await pause(stepSource.startRecording());
      dispatch(syncSteps.initiate('full', { track: false }));
      const startMs = await pause(getLiveCountStartMs(extra, getState().device.today));
      const unsubscribe = stepSource.subscribeToLiveCount(startMs, stepCount =>
        dispatch(liveCountReported(stepCount)),
      );
      try {
        await condition(appBackgrounded.match);
      } finally {
        unsubscribe();
      }
      dispatch(syncSteps.initiate('incremental', { track: false }));
    },
  });

  let isSyncScheduled = false;
  startListening({
    predicate: action => liveCountReported.match(action) && !isSyncScheduled,
    async effect(_, { delay, dispatch }) {
      isSyncScheduled = true;
      await delay(LIVE_SYNC_THROTTLE_MS);
      isSyncScheduled = false;
      dispatch(syncSteps.initiate('incremental', { track: false }));
    },
  });
}
