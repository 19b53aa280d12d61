import type {
  Challenge,
  DailySteps,
  Invite,
  Leaderboard,
  NewChallenge,
} from '../../contract/challenges';
import {
  challengeListSchema,
  inviteSchema,
  leaderboardSchema,
} from '../../contract/schemas/challenges';
import { emptyResponseSchema } from '../../contract/schemas/common';
import type { HttpClient } from './httpClient';

/** An unknown or expired invite, or a challenge of other users, rejects with `challenge_not_found`. */
export interface ChallengesClient {
  /** Returns the user's challenges, latest start date first. */
  listChallenges(): Promise<Challenge[]>;
  createChallenge(challenge: NewChallenge): Promise<Leaderboard>;
  getLeaderboard(challengeId: string): Promise<Leaderboard>;
  getInvite(inviteCode: string): Promise<Invite>;
  /** Joining twice changes nothing. Rejects with `challenge_full` at the participant limit. */
  joinChallenge(inviteCode: string): Promise<Leaderboard>;
  leaveChallenge(challengeId: string): Promise<void>;
  removeParticipant(challengeId: string, userId: string): Promise<void>;
  /**
   * One upload serves all of the user's challenges: each takes the dates in its own range. A count
   * above `MAX_DAILY_STEPS` rejects the whole upload.
   */
  uploadDailySteps(dailySteps: DailySteps): Promise<void>;
}

export function createChallengesClient(http: HttpClient): ChallengesClient {
  const deleteParticipant = (challengeId: string, userId: string) =>
    http.sendRequest({
      method: 'DELETE',
      path: `/challenges/${challengeId}/participants/${userId}`,
      responseSchema: emptyResponseSchema,
    });

  return {
    async listChallenges() {
      const { challenges } = await http.sendRequest({
        method: 'GET',
        path: '/challenges',
        responseSchema: challengeListSchema,
      });
      return challenges;
    },

    createChallenge: challenge =>
      http.sendRequest({
        method: 'POST',
        path: '/challenges',
        body: challenge,
        responseSchema: leaderboardSchema,
      }),

    getLeaderboard: challengeId =>
      http.sendRequest({
        method: 'GET',
        path: `/challenges/${challengeId}/leaderboard`,
        responseSchema: leaderboardSchema,
      }),

    getInvite: inviteCode =>
      http.sendRequest({
        method: 'GET',
        path: `/invites/${encodeURIComponent(inviteCode)}`,
        responseSchema: inviteSchema,
      }),

    joinChallenge: inviteCode =>
      http.sendRequest({
        method: 'POST',
        path: `/invites/${encodeURIComponent(inviteCode)}/join`,
        responseSchema: leaderboardSchema,
      }),

    leaveChallenge: challengeId => deleteParticipant(challengeId, 'me'),

    removeParticipant: deleteParticipant,

    uploadDailySteps: dailySteps =>
      http.sendRequest({
        method: 'PUT',
        path: '/daily-steps',
        body: { dailySteps },
        responseSchema: emptyResponseSchema,
      }),
  };
}
