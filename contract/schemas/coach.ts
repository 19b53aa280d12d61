import { z } from 'zod/v3';
import {
  COACH_SUMMARY_DAY_COUNT,
  MAX_COACH_MESSAGE_COUNT,
  MAX_COACH_QUESTION_LENGTH,
  MAX_COACH_REPLY_LENGTH,
  type CoachRequest,
} from '../coach';
import { dateSchema, quantitySchema, receiptSchema, type Schema } from './common';

const questionTextSchema = z.string().trim().min(1).max(MAX_COACH_QUESTION_LENGTH);
const replyTextSchema = z.string().trim().min(1).max(MAX_COACH_REPLY_LENGTH);

const turnSchema = z.discriminatedUnion('role', [
  z.object({ role: z.literal('user'), text: questionTextSchema }),
  z.object({ role: z.literal('assistant'), text: replyTextSchema }),
]);

const summaryDaySchema = z.object({
  date: dateSchema,
  stepCount: quantitySchema.nullable(),
  eatenKcal: quantitySchema.nullable(),
  trendWeightKg: quantitySchema.positive().nullable(),
});

const summarySchema = z.object({
  days: z.array(summaryDaySchema).max(COACH_SUMMARY_DAY_COUNT),
  trendKgPerWeek: z.number().finite().nullable(),
  stepGoal: quantitySchema.positive(),
  kcalTarget: quantitySchema.positive(),
  targetWeightKg: quantitySchema.positive().nullable(),
  weightUnit: z.enum(['kg', 'lb']),
  distanceUnit: z.enum(['km', 'mi']),
  isMinor: z.boolean(),
});

export const coachRequestSchema: Schema<CoachRequest> = z.object({
  messages: z
    .array(turnSchema)
    .max(MAX_COACH_MESSAGE_COUNT)
    .refine(messages => messages.at(-1)?.role === 'user', 'must end with a user message'),
  summary: summarySchema.optional(),
  receipt: receiptSchema,
});

/** The coach's response, and the request that reports it. */
export const coachReplySchema = z.object({ text: replyTextSchema });
