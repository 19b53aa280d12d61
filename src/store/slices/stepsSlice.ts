import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { StepSourceStatus } from '../../platform/stepSource';
import { stepApi } from '../endpoints/stepEndpoints';
import { dateChanged, recordsReplaced } from '../events';

interface StepsState {
  sourceStatus: StepSourceStatus;
  /** Today's count from the sensor. It runs ahead of the stored count. */
  liveCount: number;
  hasSyncFailed: boolean;
}

const initialState: StepsState = {
  sourceStatus: 'undetermined',
  liveCount: 0,
  hasSyncFailed: false,
};

export const stepsSlice = createSlice({
  name: 'steps',
  initialState,
  reducers: {
    sourceStatusRead(state, action: PayloadAction<StepSourceStatus>) {
      state.sourceStatus = action.payload;
    },
    liveCountReported(state, action: PayloadAction<number>) {
      state.liveCount = Math.max(state.liveCount, action.payload);
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(isAnyOf(dateChanged, recordsReplaced), state => {
        state.liveCount = 0;
      })
      .addMatcher(stepApi.endpoints.syncSteps.matchFulfilled, state => {
        state.hasSyncFailed = false;
      })
      .addMatcher(stepApi.endpoints.syncSteps.matchRejected, state => {
        state.hasSyncFailed = true;
      }),
});

export const { sourceStatusRead, liveCountReported } = stepsSlice.actions;
