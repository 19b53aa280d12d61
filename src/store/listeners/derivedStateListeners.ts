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
      await pause(refreshDerivedState(extra));
      dispatch(localApi.util.invalidateTags(['Badges', 'Reminders']));
    },
  });

  startListening({
    actionCreator: recordsReplaced,
    effect(_, { dispatch }) {
      dispatch(localApi.util.invalidateTags([...LOCAL_TAGS]));
    },
  });
}
