import { getReminderOverview } from '../../services/reminders/getReminderOverview';
import { prefetchMotivationLine } from '../../services/reminders/motivationLine';
import { updateReminderSettings } from '../../services/reminders/updateReminderSettings';
import { externalApi } from '../externalApi';
import { localApi } from '../localApi';
import { toQueryFn } from '../toQueryFn';

const overviewApi = localApi.injectEndpoints({
  endpoints: build => ({
    getReminderOverview: build.query({
      queryFn: toQueryFn(getReminderOverview),
      providesTags: ['Reminders'],
    }),
  }),
});

const settingsApi = localApi.injectEndpoints({
  endpoints: build => ({
    updateReminderSettings: build.mutation({
      queryFn: toQueryFn(updateReminderSettings),
      // The overview is read again only after rescheduling, so the controls update optimistically.
      onQueryStarted(changes, { dispatch, queryFulfilled }) {
        const { undo } = dispatch(
          overviewApi.util.updateQueryData('getReminderOverview', undefined, overview => {
            Object.assign(overview.settings, changes);
          }),
        );
        queryFulfilled.catch(undo);
      },
    }),
  }),
});

export const motivationApi = externalApi.injectEndpoints({
  endpoints: build => ({
    prefetchMotivationLine: build.mutation({ queryFn: toQueryFn(prefetchMotivationLine) }),
  }),
});

export const { useGetReminderOverviewQuery } = overviewApi;
export const { useUpdateReminderSettingsMutation } = settingsApi;
