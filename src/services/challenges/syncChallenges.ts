import { type Challenge, MAX_DAILY_STEPS } from '../../../contract/challenges';
import { ApiError } from '../../api/apiError';
import { listStepDays } from '../../db/stepDays';
import { toLocalDate } from '../../domain/dates';
import type { Dependencies } from '../../platform/dependencies';
import { syncSteps } from '../steps/syncSteps';
import {
  cacheChallengeList,
  cacheLeaderboard,
  evictChallenge,
  getChallengeCache,
} from './challengeCache';
import { runChallengeRequest } from './runChallengeRequest';

/** Uploads the user's daily steps, and caches the list with the resulting standings. */
export function syncChallenges(dependencies: Dependencies): Promise<void> {
  const client = dependencies.api.challenges;

  return runChallengeRequest(dependencies, async session => {
    // The cache cannot say which dates to upload: an owner may have removed the user since.
    const challenges = await client.listChallenges();
    await cacheChallengeList(dependencies, session, challenges);

    const openChallenges = challenges.filter(challenge => acceptsUploads(dependencies, challenge));
    if (openChallenges.length > 0) {
      await uploadDailySteps(dependencies, openChallenges);
      await cacheChallengeList(dependencies, session, await client.listChallenges());
    }
  });
}

export function refreshLeaderboard(dependencies: Dependencies, challengeId: string): Promise<void> {
  return runChallengeRequest(dependencies, async session => {
    const cache = await getChallengeCache(dependencies);
    const challenge = cache?.challenges.find(({ id }) => id === challengeId);
    if (challenge && acceptsUploads(dependencies, challenge)) {
      await uploadDailySteps(dependencies, [challenge]);
    }

    try {
      const leaderboard = await dependencies.api.challenges.getLeaderboard(challengeId);
      await cacheLeaderboard(dependencies, session, leaderboard);
    } catch (error) {
      if (error instanceof ApiError && error.code === 'challenge_not_found') {
        await evictChallenge(dependencies, session, challengeId);
      }
      throw error;
    }
  });
}

function acceptsUploads({ clock }: Dependencies, challenge: Challenge): boolean {
  return !challenge.isFinal && challenge.startDate <= toLocalDate(clock.getNowMs());
}

async function uploadDailySteps(
  dependencies: Dependencies,
  challenges: Challenge[],
): Promise<void> {
  const { api, database } = dependencies;
  // After a failed sync, which Today reports, the stored counts are still uploaded.
  await Promise.allSettled([syncSteps(dependencies, 'incremental')]);

  const stepDays = await Promise.all(
    challenges.map(challenge => listStepDays(database, challenge)),
  );
  const dailySteps = Object.fromEntries(
    stepDays.flat().map(day => [day.date, Math.min(day.stepCount, MAX_DAILY_STEPS)]),
  );
  await api.challenges.uploadDailySteps(dailySteps);
}
