import { useGetItemSuggestionsQuery } from '../../store/endpoints/mealEndpoints';
import { useToday } from '../../store/hooks';

export function useItemSuggestions(excludedMealId?: string) {
  return useGetItemSuggestionsQuery({ today: useToday(), excludedMealId });
}
