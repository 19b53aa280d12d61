import { createAction, isAnyOf } from '@reduxjs/toolkit';
import { findLinkedInviteCode } from '../../domain/challenges';
import { MINUTE_MS } from '../../domain/dates';
import type { Unsubscribe } from '../../platform/subscription';
import { getSession } from '../../services/account/session';
import { challengeRecordApi, challengeServerApi } from '../endpoints/challengeEndpoints';
import { appActivated, appBackgrounded, connectionChanged, urlOpened } from '../events';
import type { StartListening } from '../rootReducer';

const SYNC_INTERVAL_MS = 30 * MINUTE_MS;

const { setPendingInvite } = challengeRecordApi.endpoints;
const { refreshLeaderboard, syncChallenges } = challengeServerApi.endpoints;
const syncIntervalElapsed = createAction('challenges/syncIntervalElapsed');
const isSyncDue = isAnyOf(appActivated, syncIntervalElapsed);

function startSync() {
  return syncChallenges.initiate(undefined, { subscribe: false, forceRefetch: true });
}

export function addChallengeListeners(startListening: StartListening): void {
  let cancelTimer: Unsubscribe | undefined;
  startListening({
    matcher: isAnyOf(isSyncDue, appBackgrounded),
    effect(action, { dispatch, extra }) {
      cancelTimer?.();
      if (isSyncDue(action)) {
        cancelTimer = extra.clock.setTimer(SYNC_INTERVAL_MS, () => dispatch(syncIntervalElapsed()));
      }
    },
  });

  startListening({
    predicate: action => isSyncDue(action) || (connectionChanged.match(action) && action.payload),
    async effect(_, { dispatch, extra, pause }) {
      if (await pause(getSession(extra))) {
        // Refreshes a leaderboard that is on screen.
        dispatch(challengeServerApi.util.invalidateTags(['Leaderboard']));
        dispatch(startSync());
      }
    },
  });

  // The server is reachable again, so Today and the list need not stay marked stale.
  startListening({
    matcher: refreshLeaderboard.matchFulfilled,
    effect(_, { dispatch, getState }) {
      if (syncChallenges.select(undefined)(getState()).isError) {
        dispatch(startSync());
      }
    },
  });

  startListening({
    actionCreator: urlOpened,
    effect({ payload: url }, { dispatch }) {
      const inviteCode = findLinkedInviteCode(url);
      if (inviteCode !== null) {
        dispatch(setPendingInvite.initiate(inviteCode, { track: false }));
      }
    },
  });
}
