import type { Session } from '../../../contract/account';
import {
  type Challenge,
  hasWonChallenge,
  type Leaderboard,
  type LeaderboardEntry,
  summarizeLeaderboard,
} from '../../../contract/challenges';
import { insertBadges } from '../../db/badges';
import {
  challengeCacheRecord,
  getLeaderboardRecord,
  pruneLeaderboardRecords,
} from '../../db/records/challengeRecords';
import type { ChallengeCache } from '../../domain/challenges';
import type { Dependencies } from '../../platform/dependencies';
import { getSession, writeIfSessionIsCurrent } from '../account/session';

/** Returns null while signed out, and before the server's first answer. */
export async function getChallengeCache(
  dependencies: Dependencies,
): Promise<ChallengeCache | null> {
  const session = await getSession(dependencies);
  return session && challengeCacheRecord.read(dependencies.storage);
}

/** Returns no entries for a leaderboard that was never opened on this phone. */
export function getCachedLeaderboard(
  { storage }: Dependencies,
  challengeId: string,
): Promise<LeaderboardEntry[]> {
  return getLeaderboardRecord(challengeId).read(storage);
}

export function cacheChallengeList(
  dependencies: Dependencies,
  session: Session,
  challenges: Challenge[],
): Promise<void> {
  const fetchedAtMs = dependencies.clock.getNowMs();
  return writeIfSessionIsCurrent(dependencies, session, () =>
    writeCache(dependencies, {
      userId: session.account.id,
      challenges: challenges.map(challenge => ({ ...challenge, fetchedAtMs })),
      fetchedAtMs,
    }),
  );
}

export function cacheLeaderboard(
  dependencies: Dependencies,
  session: Session,
  leaderboard: Leaderboard,
): Promise<void> {
  const { clock, storage } = dependencies;
  const fetchedAtMs = clock.getNowMs();

  return writeIfSessionIsCurrent(dependencies, session, async () => {
    const cache = await challengeCacheRecord.read(storage);
    const otherChallenges = cache?.challenges.filter(({ id }) => id !== leaderboard.id) ?? [];
    await getLeaderboardRecord(leaderboard.id).write(storage, leaderboard.participants);
    await writeCache(dependencies, {
      userId: session.account.id,
      challenges: [...otherChallenges, { ...summarizeLeaderboard(leaderboard), fetchedAtMs }],
      fetchedAtMs: cache?.fetchedAtMs ?? fetchedAtMs,
    });
  });
}

export function evictChallenge(
  dependencies: Dependencies,
  session: Session,
  challengeId: string,
): Promise<void> {
  return writeIfSessionIsCurrent(dependencies, session, async () => {
    const cache = await challengeCacheRecord.read(dependencies.storage);
    if (cache) {
      const challenges = cache.challenges.filter(({ id }) => id !== challengeId);
      await writeCache(dependencies, { ...cache, challenges });
    }
  });
}

async function writeCache(dependencies: Dependencies, cache: ChallengeCache): Promise<void> {
  const { storage } = dependencies;
  // A fixed order, so that challenges with equal dates do not swap positions after a refresh.
  const challenges = [...cache.challenges].sort((a, b) => a.id.localeCompare(b.id));
  await challengeCacheRecord.write(storage, { ...cache, challenges });
  await pruneLeaderboardRecords(
    storage,
    challenges.map(({ id }) => id),
  );
  await awardFirstWin(dependencies, cache);
}

async function awardFirstWin(
  { database }: Dependencies,
  { challenges, userId }: ChallengeCache,
): Promise<void> {
  const [earnedDate] = challenges
    .filter(challenge => hasWonChallenge(challenge, userId))
    .map(challenge => challenge.endDate)
    .sort();
  if (earnedDate !== undefined) {
    await insertBadges(database, [{ code: 'firstWin', earnedDate }]);
  }
}
