import type { SerializedError } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import { useDependencies } from '../../hooks/useDependencies';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';

const SLOW_REQUEST_MS = 3000;

export interface ServerQuery {
  /** Stays set during a retry, until a request succeeds. */
  error?: SerializedError;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

export interface RefreshState {
  /** True while the request for the cached data is slow, and after it has failed. */
  isStale: boolean;
  /** True only during a refresh that the user started. */
  isRefreshing: boolean;
  startRefresh: () => void;
}

export function useRefreshState({ error, isFetching, refetch }: ServerQuery): RefreshState {
  const { clock } = useDependencies();
  const [isSlow, setIsSlow] = useState(false);
  const { runAction, isRunning } = useExclusiveAction(refetch);

  useEffect(() => {
    if (!isFetching) {
      return undefined;
    }
    const cancelTimer = clock.setTimer(SLOW_REQUEST_MS, () => setIsSlow(true));
    return () => {
      cancelTimer();
      setIsSlow(false);
    };
  }, [clock, isFetching]);

  return {
    isStale: isSlow || error !== undefined,
    isRefreshing: isRunning,
    startRefresh: runAction,
  };
}
