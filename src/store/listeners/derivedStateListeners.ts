import { isAnyOf, isFulfilled } from '@reduxjs/toolkit';
import { refreshDerivedState } from '../../services/refreshDerivedState';
import { appActivated, dateChanged, recordsReplaced } from '../events';
import { LOCAL_TAGS, localApi } from '../localApi';
import type { StartListening } from '../rootReducer';

const isRefreshEvent = isAnyOf(appActivated, dateChanged, recordsReplaced);

function isFulfilledMutation(action: unknown): boolean {
  return isFulfilled(action) && (action.meta.arg as { type?: string }).type === 'mutation';
}

export function addDerivedStateListeners(startListening: StartListening): void {
  startListening({
    predicate: action => isRefreshEvent(action) || isFulfilledMutation(action),
    async effect(_, { dispatch, extra, pause }) {
      const refresh = refreshDerivedState(extra);
      // A badge is shown even when the widget or a reminder failed. That error is thrown afterwards.
      await pause(Promise.allSettled([refresh]));
      dispatch(localApi.util.invalidateTags(['Badges', 'Reminders']));
      await refresh;
    },
  });

  startListening({
    actionCreator: recordsReplaced,
    effect(_, { dispatch }) {
      dispatch(localApi.util.invalidateTags([...LOCAL_TAGS]));
    },
  });
}
