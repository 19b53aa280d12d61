import type { Dispatch, SerializedError } from '@reduxjs/toolkit';
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { localApi, type LocalTag } from './localApi';

/**
 * Endpoints that wait for the server, an app store or a system dialog. RTK Query delays an API's
 * invalidations while any of its requests is pending, so a slow request in `localApi` would stall
 * every screen.
 */
export const externalApi = createApi({
  reducerPath: 'externalApi',
  baseQuery: fakeBaseQuery<SerializedError>(),
  tagTypes: ['Leaderboard'],
  endpoints: () => ({}),
});

/** Returns an `onQueryStarted` handler for an external endpoint that also writes local records. */
export function invalidateLocalTags(tags: LocalTag[]) {
  return async (
    _argument: unknown,
    { dispatch, queryFulfilled }: { dispatch: Dispatch; queryFulfilled: Promise<unknown> },
  ) => {
    await Promise.allSettled([queryFulfilled]);
    dispatch(localApi.util.invalidateTags(tags));
  };
}
