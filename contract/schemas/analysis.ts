import { z } from 'zod';
import {
  MAX_DURATION_MIN,
  MAX_ITEM_GRAMS,
  MAX_ITEM_KCAL,
  MAX_ITEM_NAME_LENGTH,
  WORKOUT_TYPES,
  type AnalysedExercise,
  type AnalysedItem,
  type PhotoAnalysisRequest,
} from '../analysis';
import { receiptSchema } from './common';

const MAX_ITEM_COUNT = 20;
/** Base64 of FF D8 FF, the first bytes of every JPEG. */
const JPEG_BASE64_PREFIX = '/9j/';

export const photoAnalysisRequestSchema: z.ZodType<PhotoAnalysisRequest> = z.object({
  jpegBase64: z.base64().startsWith(JPEG_BASE64_PREFIX, 'must be a JPEG image'),
  receipt: receiptSchema,
});

const gramsSchema = z.number().min(0).max(MAX_ITEM_GRAMS);

export const mealAnalysisSchema: z.ZodType<{ items: AnalysedItem[] }> = z.object({
  items: z
    .array(
      z.object({
        name: z.string().trim().min(1).max(MAX_ITEM_NAME_LENGTH),
        grams: gramsSchema.min(1),
        kcal: z.number().min(0).max(MAX_ITEM_KCAL).overwrite(Math.round),
        proteinG: gramsSchema,
        carbsG: gramsSchema,
        fatG: gramsSchema,
      }),
    )
    .max(MAX_ITEM_COUNT),
});

export const exerciseAnalysisSchema: z.ZodType<{ exercise: AnalysedExercise | null }> = z.object({
  exercise: z
    .object({
      type: z.enum(WORKOUT_TYPES),
      durationMin: z.number().min(1).max(MAX_DURATION_MIN).overwrite(Math.round),
    })
    .nullable(),
});
