import { findBestStreak } from '../../db/statistics';
import { getMetricInsights } from '../../services/history/getMetricInsights';
import { getPeriodHistory } from '../../services/history/getPeriodHistory';
import { localApi } from '../localApi';
import { toQueryFn } from '../toQueryFn';

const METRIC_TAGS = ['Meals', 'Profile', 'Steps', 'Weight', 'Workouts'] as const;

export const { useGetPeriodHistoryQuery, useGetMetricInsightsQuery, useGetBestStreakQuery } =
  localApi.injectEndpoints({
    endpoints: build => ({
      getPeriodHistory: build.query({
        queryFn: toQueryFn(getPeriodHistory),
        providesTags: METRIC_TAGS,
      }),
      getMetricInsights: build.query({
        queryFn: toQueryFn(getMetricInsights),
        providesTags: METRIC_TAGS,
      }),
      getBestStreak: build.query({
        queryFn: toQueryFn(({ database }) => findBestStreak(database)),
        providesTags: ['Steps'],
      }),
    }),
  });
