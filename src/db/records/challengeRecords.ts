import type { LeaderboardEntry } from '../../../contract/challenges';
import type { ChallengeCache } from '../../domain/challenges';
import type { KeyValueStorage } from '../../platform/storage';
import { defineRecord } from './defineRecord';

const LEADERBOARD_KEY_PREFIX = 'leaderboard:';

export const challengeCacheRecord = defineRecord<ChallengeCache | null>('challenges', null);

/** The code of an opened invite link, until the user joins or closes the invite. */
export const pendingInviteRecord = defineRecord<string | null>('pendingInvite', null);

/** Each has its own record, because it can hold a year of daily steps for twenty participants. */
export function getLeaderboardRecord(challengeId: string) {
  return defineRecord<LeaderboardEntry[]>(`${LEADERBOARD_KEY_PREFIX}${challengeId}`, []);
}

export async function pruneLeaderboardRecords(
  storage: KeyValueStorage,
  retainedChallengeIds: string[],
): Promise<void> {
  const retainedKeys = new Set(retainedChallengeIds.map(id => getLeaderboardRecord(id).key));
  const obsoleteKeys = (await storage.getAllKeys()).filter(
    key => key.startsWith(LEADERBOARD_KEY_PREFIX) && !retainedKeys.has(key),
  );
  await Promise.all(obsoleteKeys.map(key => storage.removeItem(key)));
}
