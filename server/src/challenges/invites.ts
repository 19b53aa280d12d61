import type { Request } from 'express';
import { isInviteExpired } from '../../../contract/challengeDates';
import type { Invite } from '../../../contract/challenges';
import { parseInviteCode } from '../../../contract/inviteCodes';
import type { AppContext } from '../dependencies';
import { createNotFoundError } from './notFoundError';

/** Every lookup by invite code calls this, so that one rate limit covers all of them. */
export async function getInvite(
  { pool, clock, rateLimiter }: AppContext,
  request: Request<{ inviteCode: string }>,
  userId: string | null,
): Promise<Invite> {
  await rateLimiter.countByIp('inviteLookupsPerIp', request);

  const { inviteCode } = request.params;
  const { rows } = await pool.query<Invite>(
    `SELECT challenges.id AS "challengeId", name, start_date AS "startDate", end_date AS "endDate",
       (array_agg(users.display_name ORDER BY join_order))[1] AS "ownerName",
       count(*)::integer AS "participantCount",
       count(*) FILTER (WHERE users.id = $2) > 0 AS "isParticipant"
     FROM challenges
     JOIN participants ON participants.challenge_id = challenges.id
     JOIN users ON users.id = participants.user_id
     WHERE invite_code = $1
     GROUP BY challenges.id`,
    [parseInviteCode(inviteCode), userId],
  );
  const [invite] = rows;
  if (!invite || isInviteExpired(invite.endDate, clock.getNowMs())) {
    throw createNotFoundError('inviteCode', inviteCode);
  }
  return invite;
}
