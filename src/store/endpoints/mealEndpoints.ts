import { findMeal, listMeals } from '../../db/meals';
import { getDayRange, type LocalDate } from '../../domain/dates';
import { getItemSuggestions } from '../../services/meals/getItemSuggestions';
import {
  analysePendingMeal,
  getRemainingAnalysisCount,
  retryMealAnalysis,
} from '../../services/meals/mealAnalysis';
import {
  createPendingMeal,
  deleteMealWithPhoto,
  saveMealWithPhoto,
} from '../../services/meals/mealPhotos';
import { appendMealItems, removeMealItem, saveMeal } from '../../services/meals/mealRecords';
import { externalApi, invalidateLocalTags } from '../externalApi';
import { localApi } from '../localApi';
import { toQueryFn } from '../toQueryFn';

export const mealApi = localApi.injectEndpoints({
  endpoints: build => ({
    getFoodDay: build.query({
      queryFn: toQueryFn(async ({ database }, date: LocalDate) => ({
        date,
        meals: (await listMeals(database, getDayRange(date))).reverse(),
      })),
      providesTags: ['Meals'],
    }),
    findMeal: build.query({
      queryFn: toQueryFn(({ database }, mealId: string) => findMeal(database, mealId)),
      providesTags: ['Meals'],
    }),
    getItemSuggestions: build.query({
      queryFn: toQueryFn(getItemSuggestions),
      providesTags: ['Meals'],
    }),
    getRemainingAnalysisCount: build.query({
      queryFn: toQueryFn(getRemainingAnalysisCount),
      providesTags: ['Meals'],
    }),
    saveMeal: build.mutation({
      queryFn: toQueryFn(saveMeal),
      invalidatesTags: ['Meals'],
    }),
    appendMealItems: build.mutation({
      queryFn: toQueryFn(appendMealItems),
      invalidatesTags: ['Meals'],
    }),
    removeMealItem: build.mutation({
      queryFn: toQueryFn(removeMealItem),
      invalidatesTags: ['Meals'],
    }),
    createPendingMeal: build.mutation({
      queryFn: toQueryFn(createPendingMeal),
      invalidatesTags: ['Meals'],
    }),
    retryMealAnalysis: build.mutation({
      queryFn: toQueryFn(retryMealAnalysis),
      invalidatesTags: ['Meals'],
    }),
    deleteMealWithPhoto: build.mutation({
      queryFn: toQueryFn(deleteMealWithPhoto),
      invalidatesTags: ['Meals'],
    }),
    restoreMeal: build.mutation({
      queryFn: toQueryFn(saveMealWithPhoto),
      invalidatesTags: ['Meals'],
    }),
  }),
});

export const mealAnalysisApi = externalApi.injectEndpoints({
  endpoints: build => ({
    analysePendingMeal: build.mutation<void, string>({
      queryFn: (mealId, api) => toQueryFn(analysePendingMeal)({ mealId, signal: api.signal }, api),
      onQueryStarted: invalidateLocalTags(['Meals']),
    }),
  }),
});

export const {
  useAppendMealItemsMutation,
  useCreatePendingMealMutation,
  useFindMealQuery,
  useGetFoodDayQuery,
  useGetItemSuggestionsQuery,
  useGetRemainingAnalysisCountQuery,
  useLazyFindMealQuery,
  useLazyGetRemainingAnalysisCountQuery,
  useRemoveMealItemMutation,
  useRetryMealAnalysisMutation,
  useSaveMealMutation,
} = mealApi;
