import { completeOnboarding } from '../../services/completeOnboarding';
import { updateProfile } from '../../services/profile';
import { localApi } from '../localApi';
import { toQueryFn } from '../toQueryFn';

export const profileApi = localApi.injectEndpoints({
  endpoints: build => ({
    updateProfile: build.mutation({
      queryFn: toQueryFn(updateProfile),
      invalidatesTags: ['Profile', 'Steps'],
    }),
    completeOnboarding: build.mutation({
      queryFn: toQueryFn(completeOnboarding),
      invalidatesTags: ['Profile', 'Weight'],
    }),
  }),
});

export const { useUpdateProfileMutation, useCompleteOnboardingMutation } = profileApi;
