import { createWidgetSnapshot } from '../../services/widget/createWidgetSnapshot';
import { getWidgetChoice, setWidgetChoice } from '../../services/widget/widgetChoice';
import { localApi } from '../localApi';
import { toQueryFn } from '../toQueryFn';

const widgetApi = localApi.injectEndpoints({
  endpoints: build => ({
    getWidgetChoice: build.query({
      queryFn: toQueryFn(getWidgetChoice),
      providesTags: ['Widget'],
    }),
    getWidgetSnapshot: build.query({
      queryFn: toQueryFn(createWidgetSnapshot),
      providesTags: ['Meals', 'Profile', 'Steps', 'Widget'],
    }),
    setWidgetChoice: build.mutation({
      queryFn: toQueryFn(setWidgetChoice),
      invalidatesTags: ['Widget'],
    }),
  }),
});

export const { useGetWidgetChoiceQuery, useGetWidgetSnapshotQuery, useSetWidgetChoiceMutation } =
  widgetApi;
