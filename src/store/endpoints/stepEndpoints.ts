import { getTodaySummary } from '../../services/getTodaySummary';
import { syncSteps } from '../../services/steps/syncSteps';
import { localApi } from '../localApi';
import { toQueryFn } from '../toQueryFn';

export const stepApi = localApi.injectEndpoints({
  endpoints: build => ({
    getTodaySummary: build.query({
      queryFn: toQueryFn(getTodaySummary),
      providesTags: ['Meals', 'Profile', 'Steps', 'Weight', 'Workouts'],
    }),
    syncSteps: build.mutation({
      queryFn: toQueryFn(syncSteps),
      invalidatesTags: ['Steps'],
    }),
  }),
});

export const { useGetTodaySummaryQuery } = stepApi;
