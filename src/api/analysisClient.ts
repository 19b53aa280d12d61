import type { AnalysedExercise, AnalysedItem, PhotoAnalysisRequest } from '../../contract/analysis';
import { exerciseAnalysisSchema, mealAnalysisSchema } from '../../contract/schemas/analysis';
import { LONG_TIMEOUT_MS, type HttpClient } from './httpClient';

export interface AnalysisClient {
  /** Returns no items when the photo shows no food. */
  analyseMeal(request: PhotoAnalysisRequest, signal?: AbortSignal): Promise<AnalysedItem[]>;
  /** Returns null when the photo shows no exercise. */
  analyseExercise(
    request: PhotoAnalysisRequest,
    signal?: AbortSignal,
  ): Promise<AnalysedExercise | null>;
}

export function createAnalysisClient(http: HttpClient): AnalysisClient {
  return {
    async analyseMeal(request, signal) {
      const { items } = await http.sendRequest({
        method: 'POST',
        path: '/analyse-meal',
        body: request,
        responseSchema: mealAnalysisSchema,
        timeoutMs: LONG_TIMEOUT_MS,
        signal,
      });
      return items;
    },

    async analyseExercise(request, signal) {
      const { exercise } = await http.sendRequest({
        method: 'POST',
        path: '/analyse-exercise',
        body: request,
        responseSchema: exerciseAnalysisSchema,
        timeoutMs: LONG_TIMEOUT_MS,
        signal,
      });
      return exercise;
    },
  };
}
