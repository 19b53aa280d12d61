import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { createDefaultProfile } from '../../domain/profile';
import { profileApi } from '../endpoints/profileEndpoints';
import { recordsReplaced } from '../events';

const isProfileWrite = isAnyOf(
  profileApi.endpoints.updateProfile.matchFulfilled,
  profileApi.endpoints.completeOnboarding.matchFulfilled,
  recordsReplaced,
);

/** A copy of the stored profile, preloaded at startup so that every screen has it at once. */
export const profileSlice = createSlice({
  name: 'profile',
  initialState: createDefaultProfile('US'),
  reducers: {},
  extraReducers: builder => builder.addMatcher(isProfileWrite, (_, action) => action.payload),
});
