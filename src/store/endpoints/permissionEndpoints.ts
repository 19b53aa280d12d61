import { externalApi } from '../externalApi';
import { toQueryFn } from '../toQueryFn';

export const permissionApi = externalApi.injectEndpoints({
  endpoints: build => ({
    requestMotionPermission: build.mutation({
      queryFn: toQueryFn(({ stepSource }) => stepSource.requestPermission()),
    }),
    requestNotificationPermission: build.mutation({
      queryFn: toQueryFn(({ notifier }) => notifier.requestPermission()),
    }),
  }),
});

export const { useRequestMotionPermissionMutation, useRequestNotificationPermissionMutation } =
  permissionApi;
