import type { SerializedError } from '@reduxjs/toolkit';
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

export const LOCAL_TAGS = [
  'Account',
  'Badges',
  'Challenges',
  'Coach',
  'Deletion',
  'Meals',
  'Profile',
  'Reminders',
  'Steps',
  'Support',
  'Weight',
  'Widget',
  'Workouts',
] as const;

export type LocalTag = (typeof LOCAL_TAGS)[number];

/** Endpoints that read and write the phone's own storage. Each area injects its own. */
export const localApi = createApi({
  reducerPath: 'localApi',
  baseQuery: fakeBaseQuery<SerializedError>(),
  tagTypes: LOCAL_TAGS,
  endpoints: () => ({}),
});
