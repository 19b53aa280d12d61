import { isAnyOf } from '@reduxjs/toolkit';
import { findNextMealIdToAnalyse } from '../../services/meals/mealAnalysis';
import { mealAnalysisApi, mealApi } from '../endpoints/mealEndpoints';
import { appActivated, connectionChanged, dateChanged, recordsReplaced } from '../events';
import type { StartListening } from '../rootReducer';

const { analysePendingMeal } = mealAnalysisApi.endpoints;
const { createPendingMeal, deleteMealWithPhoto, restoreMeal, retryMealAnalysis } =
  mealApi.endpoints;

const isQueueTrigger = isAnyOf(
  appActivated,
  connectionChanged,
  dateChanged,
  recordsReplaced,
  createPendingMeal.matchFulfilled,
  restoreMeal.matchFulfilled,
  retryMealAnalysis.matchFulfilled,
);

export function addMealListeners(startListening: StartListening): void {
  let lastRequest: { mealId: string; abort: () => void } | null = null;

  startListening({
    predicate: (action, state, previousState) =>
      isQueueTrigger(action) || (state.entitlement !== null && previousState.entitlement === null),
    effect: (_, { dispatch, extra, pause }) =>
      extra.locks.runExclusive('analysisQueue', async () => {
        let previousMealId: string | null = null;
        let mealId = await pause(findNextMealIdToAnalyse(extra));
        // A meal that is still pending after its analysis waits for the next trigger.
        while (mealId !== null && mealId !== previousMealId) {
          const request = dispatch(analysePendingMeal.initiate(mealId, { track: false }));
          lastRequest = { mealId, abort: request.abort };
          await pause(request);
          previousMealId = mealId;
          mealId = await pause(findNextMealIdToAnalyse(extra));
        }
      }),
  });

  startListening({
    matcher: deleteMealWithPhoto.matchFulfilled,
    effect({ meta }) {
      if (lastRequest?.mealId === meta.arg.originalArgs) {
        lastRequest.abort();
      }
    },
  });
}
