import type { AnalysedExercise } from '../../../contract/analysis';
import { deleteWorkout, upsertWorkouts } from '../../db/workouts';
import type { LocalDate } from '../../domain/dates';
import type { Workout } from '../../domain/workouts';
import { analyseExercisePhoto } from '../../services/workouts/analyseExercisePhoto';
import { getFormulaWeight } from '../../services/workouts/getFormulaWeight';
import { getWorkout } from '../../services/workouts/getWorkout';
import {
  FIRST_PAGE_MAX_DATE,
  getWorkoutPage,
  type WorkoutPage,
} from '../../services/workouts/getWorkoutPage';
import { externalApi } from '../externalApi';
import { localApi } from '../localApi';
import { toQueryFn } from '../toQueryFn';

export const {
  useListWorkoutPagesInfiniteQuery,
  useGetWorkoutQuery,
  useGetFormulaWeightQuery,
  useSaveWorkoutMutation,
  useDeleteWorkoutMutation,
} = localApi.injectEndpoints({
  endpoints: build => ({
    listWorkoutPages: build.infiniteQuery<WorkoutPage, void, LocalDate>({
      infiniteQueryOptions: {
        initialPageParam: FIRST_PAGE_MAX_DATE,
        getNextPageParam: lastPage => lastPage.nextMaxDate,
      },
      queryFn: ({ pageParam }, queryApi) => toQueryFn(getWorkoutPage)(pageParam, queryApi),
      providesTags: ['Profile', 'Workouts'],
    }),
    // A form's initial values: read each time it opens, and not again after it deletes the workout.
    getWorkout: build.query({
      queryFn: toQueryFn(getWorkout),
      keepUnusedDataFor: 0,
    }),
    getFormulaWeight: build.query({
      queryFn: toQueryFn(getFormulaWeight),
      providesTags: ['Weight'],
    }),
    saveWorkout: build.mutation({
      queryFn: toQueryFn(({ database }, workout: Workout) => upsertWorkouts(database, [workout])),
      invalidatesTags: ['Workouts'],
    }),
    deleteWorkout: build.mutation({
      queryFn: toQueryFn(({ database }, workoutId: string) => deleteWorkout(database, workoutId)),
      invalidatesTags: ['Workouts'],
    }),
  }),
});

export const { useAnalyseExercisePhotoMutation } = externalApi.injectEndpoints({
  endpoints: build => ({
    analyseExercisePhoto: build.mutation<AnalysedExercise | null, string>({
      queryFn: (jpegBase64, api) =>
        toQueryFn(analyseExercisePhoto)({ jpegBase64, signal: api.signal }, api),
    }),
  }),
});
