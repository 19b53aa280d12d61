import { z } from 'zod/v3';
import {
  MAX_CHALLENGE_NAME_LENGTH,
  MAX_DAILY_STEPS,
  type Challenge,
  type Invite,
  type Leaderboard,
  type NewChallenge,
} from '../challenges';
import { createNameSchema, dateSchema, type Schema } from './common';

const dailyStepsSchema = z.record(dateSchema, z.number().int().min(0).max(MAX_DAILY_STEPS));

export const challengeIdSchema = z.string().uuid();

export const newChallengeSchema: Schema<NewChallenge> = z.object({
  id: challengeIdSchema,
  name: createNameSchema(MAX_CHALLENGE_NAME_LENGTH),
  startDate: dateSchema,
  endDate: dateSchema,
});

export const stepUploadSchema = z.object({ dailySteps: dailyStepsSchema });

const participantSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  totalSteps: z.number().int().min(0),
  rank: z.number().int().min(1),
});

const challengeSchema = z.object({
  id: z.string(),
  name: z.string(),
  startDate: dateSchema,
  endDate: dateSchema,
  ownerId: z.string(),
  inviteCode: z.string(),
  isFinal: z.boolean(),
  participantCount: z.number().int().min(1),
  participants: z.array(participantSchema),
});

export const challengeListSchema: Schema<{ challenges: Challenge[] }> = z.object({
  challenges: z.array(challengeSchema),
});

export const leaderboardSchema: Schema<Leaderboard> = challengeSchema.extend({
  participants: z.array(
    participantSchema.extend({ dailySteps: dailyStepsSchema, updatedAtMs: z.number().nullable() }),
  ),
});

export const inviteSchema: Schema<Invite> = z.object({
  challengeId: z.string(),
  name: z.string(),
  startDate: dateSchema,
  endDate: dateSchema,
  ownerName: z.string(),
  participantCount: z.number().int().min(1),
  isParticipant: z.boolean(),
});
