import { Router } from 'express';
import type { Account } from '../../../contract/account';
import { findChallengeDateError, getEarliestCurrentDate } from '../../../contract/challengeDates';
import type { ChallengeDraft } from '../../../contract/challenges';
import {
  challengeIdSchema,
  newChallengeSchema,
  stepUploadSchema,
} from '../../../contract/schemas/challenges';
import { authenticateRequest } from '../account/sessions';
import type { AppContext } from '../dependencies';
import { HttpError } from '../http/httpError';
import { parseBody, readJsonBody } from '../http/parseBody';
import { getInvite } from './invites';
import { getLeaderboard, getSessionLeaderboard, listChallenges } from './leaderboards';
import { createChallenge, joinChallenge, removeParticipant } from './membership';
import { createNotFoundError } from './notFoundError';
import { saveDailySteps } from './saveDailySteps';

function parseChallengeId(challengeId: string): string {
  if (!challengeIdSchema.safeParse(challengeId).success) {
    throw createNotFoundError('challengeId', challengeId);
  }
  return challengeId;
}

function requireDisplayName(account: Account): void {
  if (account.displayName === null) {
    throw new HttpError('display_name_required', 'The account needs a displayName first');
  }
}

function requireValidDates(draft: ChallengeDraft, nowMs: number): void {
  const dateError = findChallengeDateError(draft, getEarliestCurrentDate(nowMs));
  if (dateError) {
    const message = `startDate ${draft.startDate} and endDate ${draft.endDate}: ${dateError}`;
    throw new HttpError('invalid_request', message);
  }
}

export function createChallengeRoutes(context: AppContext): Router {
  const { pool, clock, rateLimiter } = context;
  const router = Router();

  router.put('/daily-steps', readJsonBody, async (request, response) => {
    const account = await authenticateRequest(context, request);
    const { dailySteps } = parseBody(request, stepUploadSchema);
    await saveDailySteps(context, account.id, dailySteps);
    response.status(204).end();
  });

  router.get('/challenges/:challengeId/leaderboard', async (request, response) => {
    const challengeId = parseChallengeId(request.params.challengeId);
    response.json(await getSessionLeaderboard(context, request, challengeId));
  });

  router.get('/challenges', async (request, response) => {
    const account = await authenticateRequest(context, request);
    response.json({ challenges: await listChallenges(pool, account.id, clock.getNowMs()) });
  });

  router.post('/challenges', readJsonBody, async (request, response) => {
    const account = await authenticateRequest(context, request);
    requireDisplayName(account);
    const challenge = parseBody(request, newChallengeSchema);
    requireValidDates(challenge, clock.getNowMs());
    await rateLimiter.countByKey('newChallengesPerUser', account.id);
    await createChallenge(pool, account.id, challenge);
    const membership = { challengeId: challenge.id, userId: account.id };
    response.status(201).json(await getLeaderboard(pool, membership, clock.getNowMs()));
  });

  router.delete('/challenges/:challengeId/participants/:userId', async (request, response) => {
    const account = await authenticateRequest(context, request);
    const challengeId = parseChallengeId(request.params.challengeId);
    const userId = request.params.userId === 'me' ? account.id : request.params.userId;
    await removeParticipant(context, { challengeId, userId: account.id }, userId);
    response.status(204).end();
  });

  router.get('/invites/:inviteCode', async (request, response) => {
    const account = await authenticateRequest(context, request);
    response.json(await getInvite(context, request, account.id));
  });

  router.post('/invites/:inviteCode/join', async (request, response) => {
    const account = await authenticateRequest(context, request);
    requireDisplayName(account);
    const { challengeId } = await getInvite(context, request, account.id);
    const membership = { challengeId, userId: account.id };
    await joinChallenge(pool, membership);
    response.json(await getLeaderboard(pool, membership, clock.getNowMs()));
  });

  return router;
}
