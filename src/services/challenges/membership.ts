import type { Invite, Leaderboard, NewChallenge } from '../../../contract/challenges';
import { ApiError } from '../../api/apiError';
import type { Dependencies } from '../../platform/dependencies';
import { cacheLeaderboard, evictChallenge } from './challengeCache';
import { runChallengeRequest } from './runChallengeRequest';

export function getInvite({ api }: Dependencies, inviteCode: string): Promise<Invite> {
  return api.challenges.getInvite(inviteCode);
}

/** Returns the new challenge's id. */
export function createChallenge(dependencies: Dependencies, challenge: NewChallenge) {
  return requestLeaderboard(dependencies, () =>
    dependencies.api.challenges.createChallenge(challenge),
  );
}

/** Returns the joined challenge's id. */
export function joinChallenge(dependencies: Dependencies, inviteCode: string) {
  return requestLeaderboard(dependencies, () =>
    dependencies.api.challenges.joinChallenge(inviteCode),
  );
}

export async function removeParticipant(
  dependencies: Dependencies,
  { challengeId, userId }: { challengeId: string; userId: string },
): Promise<void> {
  const client = dependencies.api.challenges;
  await requestLeaderboard(dependencies, async () => {
    await client.removeParticipant(challengeId, userId);
    return client.getLeaderboard(challengeId);
  });
}

export function leaveChallenge(dependencies: Dependencies, challengeId: string): Promise<void> {
  return runChallengeRequest(dependencies, async session => {
    try {
      await dependencies.api.challenges.leaveChallenge(challengeId);
    } catch (error) {
      const isAlreadyRemoved = error instanceof ApiError && error.code === 'challenge_not_found';
      if (!isAlreadyRemoved) {
        throw error;
      }
    }
    await evictChallenge(dependencies, session, challengeId);
  });
}

/** Caches the leaderboard that `sendRequest` resolves with, and returns its challenge id. */
function requestLeaderboard(
  dependencies: Dependencies,
  sendRequest: () => Promise<Leaderboard>,
): Promise<string> {
  return runChallengeRequest(dependencies, async session => {
    const leaderboard = await sendRequest();
    await cacheLeaderboard(dependencies, session, leaderboard);
    return leaderboard.id;
  });
}
