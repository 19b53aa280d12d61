import type { Request } from 'express';
import type { Pool, PoolClient } from 'pg';
import { isResultFinal } from '../../../contract/challengeDates';
import {
  rankParticipants,
  summarizeLeaderboard,
  type Challenge,
  type Leaderboard,
  type NewChallenge,
  type UnrankedEntry,
} from '../../../contract/challenges';
import { authenticateRequest, getSessionValues, SESSION_USER_ID } from '../account/sessions';
import type { AppContext } from '../dependencies';
import { createNotFoundError } from './notFoundError';

interface ChallengeRow extends NewChallenge {
  inviteCode: string;
  finalParticipantCount: number | null;
  /** In joining order. */
  entries: [UnrankedEntry, ...UnrankedEntry[]];
}

/** Selects each challenge once for each of its participants, named `viewer`. */
const SELECT_CHALLENGES = `
  SELECT challenges.id, name, start_date AS "startDate", end_date AS "endDate",
    invite_code AS "inviteCode", final_participant_count AS "finalParticipantCount",
    (SELECT json_agg(json_build_object(
        'userId', users.id,
        'displayName', users.display_name,
        'dailySteps', participants.daily_steps,
        'updatedAtMs', extract(epoch FROM participants.updated_at) * 1000,
        'finalRank', participants.final_rank
      ) ORDER BY participants.join_order)
      FROM participants JOIN users ON users.id = participants.user_id
      WHERE participants.challenge_id = challenges.id
    ) AS entries
  FROM challenges JOIN participants AS viewer ON viewer.challenge_id = challenges.id`;

function toLeaderboard(
  { entries, finalParticipantCount, ...challenge }: ChallengeRow,
  nowMs: number,
): Leaderboard {
  return {
    ...challenge,
    ownerId: entries[0].userId,
    isFinal: isResultFinal(challenge.endDate, nowMs),
    participantCount: finalParticipantCount ?? entries.length,
    participants: rankParticipants(entries),
  };
}

export async function listChallenges(
  database: Pool | PoolClient,
  userId: string,
  nowMs: number,
): Promise<Challenge[]> {
  const { rows } = await database.query<ChallengeRow>({
    name: 'list-challenges',
    text: `${SELECT_CHALLENGES} WHERE viewer.user_id = $1
           ORDER BY start_date DESC, viewer.join_order`,
    values: [userId],
  });
  return rows.map(row => summarizeLeaderboard(toLeaderboard(row, nowMs)));
}

export interface Membership {
  challengeId: string;
  userId: string;
}

export async function getLeaderboard(
  database: Pool | PoolClient,
  { challengeId, userId }: Membership,
  nowMs: number,
): Promise<Leaderboard> {
  const { rows } = await database.query<ChallengeRow>(
    `${SELECT_CHALLENGES} WHERE viewer.user_id = $1 AND challenges.id = $2`,
    [userId, challengeId],
  );
  const [row] = rows;
  if (!row) {
    throw createNotFoundError('challengeId', challengeId);
  }
  return toLeaderboard(row, nowMs);
}

/** Authenticates `request` in the same statement, because this is the most frequent read. */
export async function getSessionLeaderboard(
  context: AppContext,
  request: Request,
  challengeId: string,
): Promise<Leaderboard> {
  const { rows } = await context.pool.query<ChallengeRow>({
    name: 'get-session-leaderboard',
    text: `${SELECT_CHALLENGES} WHERE viewer.user_id = ${SESSION_USER_ID} AND challenges.id = $3`,
    values: [...getSessionValues(context, request), challengeId],
  });
  const [row] = rows;
  if (!row) {
    // An invalid token takes precedence over an unknown challenge.
    await authenticateRequest(context, request);
    throw createNotFoundError('challengeId', challengeId);
  }
  return toLeaderboard(row, context.clock.getNowMs());
}
