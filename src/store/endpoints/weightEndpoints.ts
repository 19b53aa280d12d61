import { getWeightForecast } from '../../services/weight/weightTrend';
import { localApi } from '../localApi';
import { toQueryFn } from '../toQueryFn';

const weightApi = localApi.injectEndpoints({
  endpoints: build => ({
    getWeightForecast: build.query({
      queryFn: toQueryFn(getWeightForecast),
      providesTags: ['Profile', 'Weight'],
    }),
  }),
});

export const { useGetWeightForecastQuery } = weightApi;
