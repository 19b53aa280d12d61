import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { mealAnalysisApi, mealApi } from '../endpoints/mealEndpoints';

interface AnalysisQueueState {
  /** The meal whose analysis is running or finished last. */
  lastMealId: string | null;
  /** The last analysis left its meal pending, so the queue waits for its next trigger. */
  isStalled: boolean;
}

const initialState: AnalysisQueueState = { lastMealId: null, isStalled: false };
const { analysePendingMeal } = mealAnalysisApi.endpoints;
const { createPendingMeal, retryMealAnalysis } = mealApi.endpoints;

export const analysisQueueSlice = createSlice({
  name: 'analysisQueue',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addMatcher(analysePendingMeal.matchPending, (_, { meta }) => ({
        lastMealId: meta.arg.originalArgs,
        isStalled: false,
      }))
      .addMatcher(analysePendingMeal.matchRejected, (_, { meta }) => ({
        lastMealId: null,
        isStalled: !meta.aborted,
      }))
      .addMatcher(
        isAnyOf(createPendingMeal.matchFulfilled, retryMealAnalysis.matchFulfilled),
        state => {
          state.isStalled = false;
        },
      ),
});
