import { useGetRemainingAnalysisCountQuery } from '../../store/endpoints/mealEndpoints';
import { useIsPremium, useToday } from '../../store/hooks';

/** Returns this month's remaining free analyses. Undefined with Premium, and while it loads. */
export function useRemainingAnalysisCount(): number | undefined {
  const isPremium = useIsPremium();
  const { data: remainingCount } = useGetRemainingAnalysisCountQuery(useToday());
  return isPremium ? undefined : remainingCount;
}
