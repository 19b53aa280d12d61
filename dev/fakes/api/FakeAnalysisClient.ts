import type {
  AnalysedExercise,
  AnalysedItem,
  PhotoAnalysisRequest,
} from '../../../contract/analysis';
import type { AnalysisClient } from '../../../src/api/analysisClient';
import { ApiError } from '../../../src/api/apiError';
import { FakeClient } from './FakeClient';
import { FIXED_EXERCISE, FIXED_MEAL_ITEMS } from './fixedReplies';

/** For an exercise photo, `items` returns the fixed exercise and `noFood` returns none. */
export type AnalysisOutcome = 'items' | 'noFood' | 'failure';

export class FakeAnalysisClient extends FakeClient implements AnalysisClient {
  outcome: AnalysisOutcome = 'items';

  analyseMeal(request: PhotoAnalysisRequest, signal?: AbortSignal): Promise<AnalysedItem[]> {
    const createResult = () => this.applyOutcome(FIXED_MEAL_ITEMS) ?? [];
    return this.handleRequest('analyseMeal', request, createResult, signal);
  }

  analyseExercise(
    request: PhotoAnalysisRequest,
    signal?: AbortSignal,
  ): Promise<AnalysedExercise | null> {
    const createResult = () => {
      if (!request.receipt) {
        throw new ApiError('premium_required');
      }
      return this.applyOutcome(FIXED_EXERCISE);
    };
    return this.handleRequest('analyseExercise', request, createResult, signal);
  }

  private applyOutcome<Result>(result: Result): Result | null {
    if (this.outcome === 'failure') {
      throw new ApiError('model_failed');
    }
    return this.outcome === 'items' ? result : null;
  }
}
