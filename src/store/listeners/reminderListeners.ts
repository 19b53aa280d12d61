import type { LocalDate } from '../../domain/dates';
import type { Clock } from '../../platform/device';
import { getNextReminder } from '../../services/reminders/getReminderOverview';
import { findDateWithoutLine } from '../../services/reminders/motivationLine';
import { motivationApi } from '../endpoints/reminderEndpoints';
import { stepApi } from '../endpoints/stepEndpoints';
import { appActivated, connectionChanged } from '../events';
import { localApi } from '../localApi';
import type { StartListening } from '../rootReducer';

/** The tag is invalidated after each rescheduling. */
function isRescheduled(action: unknown): boolean {
  return localApi.util.invalidateTags.match(action) && action.payload.includes('Reminders');
}

/** Never resolves after `signal` aborts. */
function waitUntil(clock: Clock, epochMs: number, signal: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const cancelTimer = clock.setTimer(epochMs - clock.getNowMs(), resolve);
    signal.addEventListener('abort', cancelTimer);
  });
}

export function addReminderListeners(startListening: StartListening): void {
  // An open app syncs when a reminder is due, which plans the one after it.
  startListening({
    predicate: isRescheduled,
    async effect(_, { cancelActiveListeners, dispatch, extra, pause, signal }) {
      cancelActiveListeners();
      const reminder = await pause(getNextReminder(extra));
      if (reminder === null) {
        return;
      }
      await pause(waitUntil(extra.clock, reminder.dueAtMs, signal));
      dispatch(stepApi.endpoints.syncSteps.initiate('incremental', { track: false }));
    },
  });

  // A failed request is repeated when the app opens or reconnects, not after every rescheduling.
  let requestedDate: LocalDate | null = null;
  startListening({
    predicate: action =>
      isRescheduled(action) || appActivated.match(action) || connectionChanged.match(action),
    async effect(action, { dispatch, extra, getState, pause }) {
      const date = await pause(findDateWithoutLine(extra));
      const isRepeat = isRescheduled(action) && date === requestedDate;
      requestedDate = date;
      if (date !== null && !isRepeat && getState().device.isOnline) {
        const { prefetchMotivationLine } = motivationApi.endpoints;
        dispatch(prefetchMotivationLine.initiate(undefined, { track: false }));
      }
    },
  });
}
