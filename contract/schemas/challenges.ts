import { z } from 'zod';
import {
  MAX_CHALLENGE_NAME_LENGTH,
  MAX_DAILY_STEPS,
  type Challenge,
  type Invite,
  type Leaderboard,
  type NewChallenge,
} from '../challenges';
import { createNameSchema, dateSchema } from './common';

const dailyStepsSchema = z.record(dateSchema, z.int().min(0).max(MAX_DAILY_STEPS));

export const challengeIdSchema = z.guid();

export const newChallengeSchema: z.ZodType<NewChallenge> = z.object({
  id: challengeIdSchema,
  name: createNameSchema(MAX_CHALLENGE_NAME_LENGTH),
  startDate: dateSchema,
  endDate: dateSchema,
});

export const stepUploadSchema = z.object({ dailySteps: dailyStepsSchema });

const participantSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  totalSteps: z.int().min(0),
  rank: z.int().min(1),
});

const challengeSchema = z.object({
  id: z.string(),
  name: z.string(),
  startDate: dateSchema,
  endDate: dateSchema,
  ownerId: z.string(),
  inviteCode: z.string(),
  isFinal: z.boolean(),
  participantCount: z.int().min(1),
  participants: z.array(participantSchema),
});

export const challengeListSchema: z.ZodType<{ challenges: Challenge[] }> = z.object({
  challenges: z.array(challengeSchema),
});

export const leaderboardSchema: z.ZodType<Leaderboard> = challengeSchema.extend({
  participants: z.array(
    participantSchema.extend({ dailySteps: dailyStepsSchema, updatedAtMs: z.number().nullable() }),
  ),
});

export const inviteSchema: z.ZodType<Invite> = z.object({
  challengeId: z.string(),
  name: z.string(),
  startDate: dateSchema,
  endDate: dateSchema,
  ownerName: z.string(),
  participantCount: z.int().min(1),
  isParticipant: z.boolean(),
});
