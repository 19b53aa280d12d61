import { randomInt } from 'node:crypto';
import type { Pool, PoolClient } from 'pg';
import { MAX_PARTICIPANT_COUNT, type ChallengeDraft } from '../../../contract/challenges';
import { generateInviteCode } from '../../../contract/inviteCodes';
import { runInTransaction } from '../db/runInTransaction';
import { HttpError } from '../http/httpError';
import { createNotFoundError } from './notFoundError';

/** Locks the challenge until the transaction ends, and returns its users' ids in joining order. */
async function lockParticipants(client: PoolClient, challengeId: string): Promise<string[]> {
  // Two statements, because one that waits for a lock still reads the rows from before the wait.
  await client.query('SELECT FROM challenges WHERE id = $1 FOR UPDATE', [challengeId]);
  const { rows } = await client.query<{ userId: string }>(
    'SELECT user_id AS "userId" FROM participants WHERE challenge_id = $1 ORDER BY join_order',
    [challengeId],
  );
  return rows.map(row => row.userId);
}

/** Requires the challenge's lock. The challenge is deleted with its last participant. */
async function deleteParticipant(
  client: PoolClient,
  challengeId: string,
  userId: string,
): Promise<void> {
  await client.query('DELETE FROM participants WHERE challenge_id = $1 AND user_id = $2', [
    challengeId,
    userId,
  ]);
  await client.query(
    `DELETE FROM challenges
     WHERE id = $1 AND NOT EXISTS (SELECT FROM participants WHERE challenge_id = $1)`,
    [challengeId],
  );
}

/** Returns the new challenge's id. */
export async function createChallenge(
  pool: Pool,
  ownerId: string,
  draft: ChallengeDraft,
): Promise<string> {
  const { rows } = await pool.query<{ id: string }>(
    `WITH challenge AS (
       INSERT INTO challenges (name, start_date, end_date, invite_code) VALUES ($1, $2, $3, $4)
       ON CONFLICT (invite_code) DO NOTHING
       RETURNING id
     )
     INSERT INTO participants (challenge_id, user_id) SELECT id, $5 FROM challenge
     RETURNING challenge_id AS id`,
    [draft.name, draft.startDate, draft.endDate, generateInviteCode(randomInt), ownerId],
  );
  // No row means that the random code was already in use.
  return rows[0]?.id ?? createChallenge(pool, ownerId, draft);
}

export function joinChallenge(pool: Pool, userId: string, challengeId: string): Promise<void> {
  return runInTransaction(pool, async client => {
    const userIds = await lockParticipants(client, challengeId);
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

interface Removal {
  challengeId: string;
  requesterId: string;
  userId: string;
}

/** Participants can remove themselves. Only the owner, the earliest joiner, can remove others. */
export function removeParticipant(
  pool: Pool,
  { challengeId, requesterId, userId }: Removal,
): Promise<void> {
  return runInTransaction(pool, async client => {
    const userIds = await lockParticipants(client, challengeId);
    const [ownerId] = userIds;
    if (!userIds.includes(requesterId)) {
      throw createNotFoundError('challengeId', challengeId);
    }
    if (requesterId !== userId && requesterId !== ownerId) {
      throw new HttpError('not_owner', `Only the owner can remove userId ${userId}`);
    }
    if (userIds.includes(userId)) {
      await deleteParticipant(client, challengeId, userId);
    }
  });
}

export async function leaveAllChallenges(client: PoolClient, userId: string): Promise<void> {
  // Every transaction locks challenges in the same order, so two of them cannot deadlock.
  const { rows } = await client.query<{ id: string }>(
    'SELECT challenge_id AS id FROM participants WHERE user_id = $1 ORDER BY challenge_id',
    [userId],
  );
  for (const challenge of rows) {
    await lockParticipants(client, challenge.id);
    await deleteParticipant(client, challenge.id, userId);
  }
}
