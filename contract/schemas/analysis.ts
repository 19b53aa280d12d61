import { z } from 'zod/v3';
import {
  MAX_ITEM_KCAL,
  WORKOUT_TYPES,
  type AnalysedExercise,
  type AnalysedItem,
  type PhotoAnalysisRequest,
} from '../analysis';
import { quantitySchema, receiptSchema, type Schema } from './common';

/** Base64 of FF D8 FF, the first bytes of every JPEG. */
const JPEG_BASE64_PREFIX = '/9j/';
/** The pattern of zod's own `base64` check overflows the stack on several megabytes. */
const BASE64_PATTERN = /^[A-Za-z0-9+/]+={0,2}$/;

export const photoAnalysisRequestSchema: Schema<PhotoAnalysisRequest> = z.object({
  jpegBase64: z
    .string()
    .regex(BASE64_PATTERN, 'must be base64')
    .startsWith(JPEG_BASE64_PREFIX, 'must be a JPEG image'),
  receipt: receiptSchema,
});

export const mealAnalysisSchema: Schema<{ items: AnalysedItem[] }> = z.object({
  items: z.array(
    z.object({
      name: z.string(),
      grams: quantitySchema,
      kcal: quantitySchema.int().max(MAX_ITEM_KCAL),
      proteinG: quantitySchema,
      carbsG: quantitySchema,
      fatG: quantitySchema,
    }),
  ),
});

export const exerciseAnalysisSchema: Schema<{ exercise: AnalysedExercise | null }> = z.object({
  exercise: z.object({ type: z.enum(WORKOUT_TYPES), durationMin: quantitySchema.int() }).nullable(),
});
