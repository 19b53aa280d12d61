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
/**
 * Matches a character outside the alphabet, or misplaced padding. A pattern that matches the whole
 * text, such as zod's `base64` check, can overflow the backtracking stack on several megabytes.
 */
const INVALID_BASE64_PATTERN = /[^A-Za-z0-9+/=]|=[^=]|===/;

export const photoAnalysisRequestSchema: Schema<PhotoAnalysisRequest> = z.object({
  jpegBase64: z
    .string()
    .startsWith(JPEG_BASE64_PREFIX, 'must be a JPEG image')
    .refine(text => !INVALID_BASE64_PATTERN.test(text), 'must be base64'),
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
