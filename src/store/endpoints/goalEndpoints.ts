import { listBadges, type StoredBadge, updateBadge } from '../../db/badges';
import { getGoalProgress } from '../../services/goals/getGoalProgress';
import { getKcalSuggestion } from '../../services/goals/getKcalSuggestion';
import { localApi } from '../localApi';
import { toQueryFn } from '../toQueryFn';

export const {
  useGetGoalProgressQuery,
  useGetKcalSuggestionQuery,
  useListBadgesQuery,
  useMarkBadgeCelebratedMutation,
} = localApi.injectEndpoints({
  endpoints: build => ({
    getGoalProgress: build.query({
      queryFn: toQueryFn(getGoalProgress),
      providesTags: ['Badges', 'Profile', 'Steps', 'Weight'],
    }),
    getKcalSuggestion: build.query({
      queryFn: toQueryFn(getKcalSuggestion),
      providesTags: ['Profile', 'Weight', 'Workouts'],
    }),
    listBadges: build.query({
      queryFn: toQueryFn(({ database }) => listBadges(database)),
      providesTags: ['Badges'],
    }),
    markBadgeCelebrated: build.mutation({
      queryFn: toQueryFn(({ database }, badge: StoredBadge) =>
        updateBadge(database, { ...badge, isCelebrated: true }),
      ),
      invalidatesTags: ['Badges'],
    }),
  }),
});
