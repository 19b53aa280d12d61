import { randomInt } from 'node:crypto';
import type { Pool, PoolClient } from 'pg';
import {
  MAX_PARTICIPANT_COUNT,
  type Challenge,
  type NewChallenge,
} from '../../../contract/challenges';
import { generateInviteCode } from '../../../contract/inviteCodes';
import { runInTransaction } from '../db/runInTransaction';
import type { AppContext } from '../dependencies';
import { HttpError } from '../http/httpError';
import { getLeaderboard, listChallenges, type Membership } from './leaderboards';
import { createNotFoundError } from './notFoundError';

/**
 * Locks the challenge until the transaction ends. Read its participants in a later statement,
 * because one that waits for a lock still reads the rows from before the wait.
 */
async function lockChallenge(client: PoolClient, challengeId: string): Promise<void> {
  await client.query('SELECT FROM challenges WHERE id = $1 FOR UPDATE', [challengeId]);
}

async function saveFinalResult(
  client: PoolClient,
  { id, participantCount, participants }: Challenge,
): Promise<void> {
  await client.query('UPDATE challenges SET final_participant_count = $2 WHERE id = $1', [
    id,
    participantCount,
  ]);
  await client.query(
    `UPDATE participants SET final_rank = result.rank
     FROM unnest($2::uuid[], $3::integer[]) AS result (user_id, rank)
     WHERE challenge_id = $1 AND participants.user_id = result.user_id`,
    [id, participants.map(entry => entry.userId), participants.map(entry => entry.rank)],
  );
}

/** Requires the challenge's lock. The challenge is deleted with its last participant. */
async function deleteParticipant(
  client: PoolClient,
  challenge: Challenge,
  userId: string,
): Promise<void> {
  if (challenge.isFinal) {
    await saveFinalResult(client, challenge);
  }
  await client.query('DELETE FROM participants WHERE challenge_id = $1 AND user_id = $2', [
    challenge.id,
    userId,
  ]);
  await client.query(
    `DELETE FROM challenges
     WHERE id = $1 AND NOT EXISTS (SELECT FROM participants WHERE challenge_id = $1)`,
    [challenge.id],
  );
}

/**
 * A repeated `id` updates the challenge while `ownerId` is its only participant, because the user
 * can edit the form before retrying a request that timed out. Otherwise it changes nothing.
 */
export async function createChallenge(
  pool: Pool,
  ownerId: string,
  { id, name, startDate, endDate }: NewChallenge,
): Promise<void> {
  await pool.query(
    `WITH challenge AS (
       INSERT INTO challenges (id, name, start_date, end_date, invite_code)
       VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT (id) DO UPDATE SET name = $2, start_date = $3, end_date = $4
       WHERE ARRAY(SELECT user_id FROM participants WHERE challenge_id = $1) = ARRAY[$6::uuid]
       RETURNING id
     )
     INSERT INTO participants (challenge_id, user_id) SELECT id, $6 FROM challenge
     ON CONFLICT DO NOTHING`,
    [id, name, startDate, endDate, generateInviteCode(randomInt), ownerId],
  );
}

export function joinChallenge(pool: Pool, { challengeId, userId }: Membership): Promise<void> {
  return runInTransaction(pool, async client => {
    await lockChallenge(client, challengeId);
    const { rows } = await client.query<{ userId: string }>(
      'SELECT user_id AS "userId" FROM participants WHERE challenge_id = $1',
      [challengeId],
    );
    const userIds = rows.map(row => row.userId);
    if (userIds.length === 0) {
      throw createNotFoundError('challengeId', challengeId);
    }
    if (userIds.includes(userId)) {
      return;
    }
    if (userIds.length >= MAX_PARTICIPANT_COUNT) {
      const message = `Challenge ${challengeId} already has ${MAX_PARTICIPANT_COUNT} participants`;
      throw new HttpError('challenge_full', message);
    }
    await client.query('INSERT INTO participants (challenge_id, user_id) VALUES ($1, $2)', [
      challengeId,
      userId,
    ]);
  });
}

/** Participants can remove themselves. The owner can remove others until the result is final. */
export function removeParticipant(
  { pool, clock }: AppContext,
  requester: Membership,
  userId: string,
): Promise<void> {
  return runInTransaction(pool, async client => {
    await lockChallenge(client, requester.challengeId);
    const challenge = await getLeaderboard(client, requester, clock.getNowMs());
    const isLeaving = requester.userId === userId;
    if (!isLeaving && requester.userId !== challenge.ownerId) {
      throw new HttpError('not_owner', `Only the owner can remove userId ${userId}`);
    }
    if (!isLeaving && challenge.isFinal) {
      throw new HttpError('challenge_final', `Cannot remove userId ${userId} from a final result`);
    }
    if (challenge.participants.some(entry => entry.userId === userId)) {
      await deleteParticipant(client, challenge, userId);
    }
  });
}

export async function leaveAllChallenges(
  client: PoolClient,
  userId: string,
  nowMs: number,
): Promise<void> {
  // Every transaction locks challenges in the same order, so two of them cannot deadlock.
  await client.query(
    `SELECT FROM challenges WHERE id IN (SELECT challenge_id FROM participants WHERE user_id = $1)
     ORDER BY id FOR UPDATE`,
    [userId],
  );
  for (const challenge of await listChallenges(client, userId, nowMs)) {
    await deleteParticipant(client, challenge, userId);
  }
}
