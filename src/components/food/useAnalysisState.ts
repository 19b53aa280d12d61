import type { Meal } from '../../domain/meals';
import { useAppSelector, useIsOnline } from '../../store/hooks';
import { useRemainingAnalysisCount } from './useRemainingAnalysisCount';

export type AnalysisState = 'analysing' | 'failed' | 'offline' | 'overAllowance' | 'stalled';

/** Returns why `meal` has no items yet, or null if it is complete. */
export function useAnalysisState(meal: Meal): AnalysisState | null {
  const remainingCount = useRemainingAnalysisCount();
  const isOnline = useIsOnline();
  const { lastMealId, isStalled } = useAppSelector(state => state.analysisQueue);

  if (meal.status !== 'pending') {
    return meal.status === 'failed' ? 'failed' : null;
  }
  // The meal that used the last analysis can be read again later than the count.
  if (remainingCount === 0 && meal.id !== lastMealId) {
    return 'overAllowance';
  }
  if (!isOnline) {
    return 'offline';
  }
  return isStalled ? 'stalled' : 'analysing';
}
