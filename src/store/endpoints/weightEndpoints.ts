import type { ListedWeightEntry } from '../../db/weightEntries';
import type { LocalDate } from '../../domain/dates';
import { getWeightChart } from '../../services/weight/getWeightChart';
import {
  listRecentWeights,
  listWeightEntryPage,
  removeWeightEntry,
  saveWeightEntry,
} from '../../services/weight/weightLog';
import { getWeightTarget } from '../../services/weight/weightTarget';
import { getWeightForecast } from '../../services/weight/weightTrend';
import { localApi } from '../localApi';
import { toQueryFn } from '../toQueryFn';

const weightApi = localApi.injectEndpoints({
  endpoints: build => ({
    getWeightChart: build.query({
      queryFn: toQueryFn(getWeightChart),
      providesTags: ['Weight'],
    }),
    getWeightForecast: build.query({
      queryFn: toQueryFn(getWeightForecast),
      providesTags: ['Profile', 'Weight'],
    }),
    getWeightTarget: build.query({
      queryFn: toQueryFn(getWeightTarget),
      providesTags: ['Profile', 'Weight'],
    }),
    listRecentWeights: build.query({
      queryFn: toQueryFn(listRecentWeights),
      providesTags: ['Weight'],
    }),
    listWeightEntries: build.infiniteQuery<ListedWeightEntry[], void, LocalDate | null>({
      queryFn: toQueryFn(listWeightEntryPage),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam(lastPage) {
          const lastEntry = lastPage.at(-1);
          return lastEntry && lastEntry.previousKg !== null ? lastEntry.date : undefined;
        },
      },
      providesTags: ['Weight'],
      // Each write reads every cached page again, so the pages are dropped with their screen.
      keepUnusedDataFor: 0,
    }),
    saveWeightEntry: build.mutation({
      queryFn: toQueryFn(saveWeightEntry),
      invalidatesTags: ['Weight'],
    }),
    removeWeightEntry: build.mutation({
      queryFn: toQueryFn(removeWeightEntry),
      invalidatesTags: ['Weight'],
    }),
  }),
});

export const {
  useGetWeightChartQuery,
  useGetWeightForecastQuery,
  useGetWeightTargetQuery,
  useListRecentWeightsQuery,
  useListWeightEntriesInfiniteQuery,
  useRemoveWeightEntryMutation,
  useSaveWeightEntryMutation,
} = weightApi;
