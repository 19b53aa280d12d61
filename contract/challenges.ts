export const MAX_CHALLENGE_NAME_LENGTH = 40;
export const MIN_PARTICIPANT_COUNT = 2;
export const MAX_PARTICIPANT_COUNT = 20;
export const MAX_DAILY_STEPS = 200_000;

/** Step counts keyed by the participant's local date, `YYYY-MM-DD`. */
export type DailySteps = Record<string, number>;

export interface ChallengeDraft {
  name: string;
  startDate: string;
  endDate: string;
}

export interface NewChallenge extends ChallengeDraft {
  /** A UUID that the app generates, so that a repeated request creates one challenge. */
  id: string;
}

export interface Participant {
  userId: string;
  displayName: string;
  totalSteps: number;
  /** Ties share a rank: 1, 1, 3. */
  rank: number;
}

export interface Challenge extends NewChallenge {
  ownerId: string;
  inviteCode: string;
  /** True once the server accepts no more uploads. Until then an ended result is provisional. */
  isFinal: boolean;
  /** Includes those who left after the result was final, whose ranks stay vacant. */
  participantCount: number;
  /** Ordered by rank, then by joining time. */
  participants: Participant[];
}

export interface LeaderboardEntry extends Participant {
  dailySteps: DailySteps;
  /** The time of the participant's last upload. Null before the first. */
  updatedAtMs: number | null;
}

export interface Leaderboard extends Challenge {
  participants: LeaderboardEntry[];
}

/** What a person who holds the invite code sees before joining. */
export interface Invite extends ChallengeDraft {
  challengeId: string;
  ownerName: string;
  participantCount: number;
  /** True when the requesting user has already joined. */
  isParticipant: boolean;
}

export interface UnrankedEntry extends Omit<LeaderboardEntry, 'totalSteps' | 'rank'> {
  /** If set, it overrides the rank that the totals give. */
  finalRank?: number | null;
}

/** Tied participants keep the order of `entries`. */
export function rankParticipants(entries: UnrankedEntry[]): LeaderboardEntry[] {
  const sortedEntries = entries
    .map(entry => ({
      ...entry,
      totalSteps: Object.values(entry.dailySteps).reduce((total, count) => total + count, 0),
    }))
    .sort((first, second) => second.totalSteps - first.totalSteps);

  return sortedEntries.map(({ finalRank, ...entry }) => ({
    ...entry,
    rank: finalRank ?? sortedEntries.findIndex(other => other.totalSteps === entry.totalSteps) + 1,
  }));
}

/** Leaves out the daily steps, which the challenge list does not show. */
export function summarizeLeaderboard(leaderboard: Leaderboard): Challenge {
  return {
    ...leaderboard,
    participants: leaderboard.participants.map(({ userId, displayName, totalSteps, rank }) => ({
      userId,
      displayName,
      totalSteps,
      rank,
    })),
  };
}

export function hasWonChallenge(
  { isFinal, participantCount, participants }: Challenge,
  userId: string,
): boolean {
  return (
    isFinal &&
    participantCount >= MIN_PARTICIPANT_COUNT &&
    participants.some(entry => entry.userId === userId && entry.rank === 1 && entry.totalSteps > 0)
  );
}
