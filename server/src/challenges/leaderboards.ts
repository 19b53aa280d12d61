import { isResultFinal } from '../../../contract/challengeDates';
import {
  rankParticipants,
  summarizeLeaderboard,
  type Challenge,
  type ChallengeDraft,
  type Leaderboard,
  type UnrankedEntry,
} from '../../../contract/challenges';
import type { AppContext } from '../dependencies';
import { createNotFoundError } from './notFoundError';

interface ChallengeRow extends ChallengeDraft {
  id: string;
  inviteCode: string;
  /** In joining order. */
  entries: [UnrankedEntry, ...UnrankedEntry[]];
}

/** Selects the challenges that user $1 has joined. */
const SELECT_JOINED_CHALLENGES = `
  SELECT challenges.id, name, start_date AS "startDate", end_date AS "endDate",
    invite_code AS "inviteCode",
    (SELECT json_agg(json_build_object(
        'userId', users.id,
        'displayName', users.display_name,
        'dailySteps', participants.daily_steps,
        'updatedAtMs', extract(epoch FROM participants.updated_at) * 1000
      ) ORDER BY participants.join_order)
      FROM participants JOIN users ON users.id = participants.user_id
      WHERE participants.challenge_id = challenges.id
    ) AS entries
  FROM challenges JOIN participants AS viewer ON viewer.challenge_id = challenges.id
  WHERE viewer.user_id = $1`;

function toLeaderboard({ entries, ...challenge }: ChallengeRow, nowMs: number): Leaderboard {
  return {
    ...challenge,
    ownerId: entries[0].userId,
    isFinal: isResultFinal(challenge.endDate, nowMs),
    participants: rankParticipants(entries),
  };
}

export async function listChallenges(
  { pool, clock }: AppContext,
  userId: string,
): Promise<Challenge[]> {
  const { rows } = await pool.query<ChallengeRow>({
    name: 'list-challenges',
    text: `${SELECT_JOINED_CHALLENGES} ORDER BY start_date DESC, viewer.join_order`,
    values: [userId],
  });
  return rows.map(row => summarizeLeaderboard(toLeaderboard(row, clock.getNowMs())));
}

export async function getLeaderboard(
  { pool, clock }: AppContext,
  userId: string,
  challengeId: string,
): Promise<Leaderboard> {
  const { rows } = await pool.query<ChallengeRow>({
    name: 'get-leaderboard',
    text: `${SELECT_JOINED_CHALLENGES} AND challenges.id = $2`,
    values: [userId, challengeId],
  });
  const [row] = rows;
  if (!row) {
    throw createNotFoundError('challengeId', challengeId);
  }
  return toLeaderboard(row, clock.getNowMs());
}
