import type { Account } from '../../../contract/account';
import {
  getLatestCurrentDate,
  isInviteExpired,
  isResultFinal,
} from '../../../contract/challengeDates';
import {
  MAX_PARTICIPANT_COUNT,
  summarizeLeaderboard,
  type Challenge,
  type DailySteps,
  type Invite,
  type Leaderboard,
  type NewChallenge,
} from '../../../contract/challenges';
import { parseInviteCode } from '../../../contract/inviteCodes';
import { ApiError } from '../../../src/api/apiError';
import type { ChallengesClient } from '../../../src/api/challengesClient';
import type { StoredChallenge } from './FakeBackend';
import { FakeClient } from './FakeClient';

function requireDisplayName(user: Account): void {
  if (user.displayName === null) {
    throw new ApiError('display_name_required');
  }
}

function findParticipant(challenge: StoredChallenge, user: Account) {
  return challenge.participants.find(participant => participant.userId === user.id);
}

export class FakeChallengesClient extends FakeClient implements ChallengesClient {
  listChallenges(): Promise<Challenge[]> {
    return this.handleUserRequest('listChallenges', null, user =>
      this.backend
        .listChallengesOfUser(user.id)
        .sort((first, second) => second.startDate.localeCompare(first.startDate))
        .map(challenge => summarizeLeaderboard(this.toLeaderboard(challenge))),
    );
  }

  createChallenge(challenge: NewChallenge): Promise<Leaderboard> {
    return this.handleUserRequest('createChallenge', challenge, user => {
      requireDisplayName(user);
      const participants = [{ userId: user.id }];
      return this.toLeaderboard(this.backend.addChallenge({ ...challenge, participants }));
    });
  }

  getLeaderboard(challengeId: string): Promise<Leaderboard> {
    return this.handleUserRequest('getLeaderboard', { challengeId }, user =>
      this.toLeaderboard(this.getJoinedChallenge(challengeId, user)),
    );
  }

  getInvite(inviteCode: string): Promise<Invite> {
    return this.handleUserRequest('getInvite', { inviteCode }, user => {
      const challenge = this.getChallengeByCode(inviteCode);
      return {
        challengeId: challenge.id,
        name: challenge.name,
        startDate: challenge.startDate,
        endDate: challenge.endDate,
        ownerName: this.backend.getDisplayName(this.toLeaderboard(challenge).ownerId),
        participantCount: challenge.participants.length,
        isParticipant: findParticipant(challenge, user) !== undefined,
      };
    });
  }

  joinChallenge(inviteCode: string): Promise<Leaderboard> {
    return this.handleUserRequest('joinChallenge', { inviteCode }, user => {
      requireDisplayName(user);
      const challenge = this.getChallengeByCode(inviteCode);
      if (!findParticipant(challenge, user)) {
        if (challenge.participants.length >= MAX_PARTICIPANT_COUNT) {
          throw new ApiError('challenge_full');
        }
        challenge.participants.push({ userId: user.id, dailySteps: {}, updatedAtMs: null });
      }
      return this.toLeaderboard(challenge);
    });
  }

  leaveChallenge(challengeId: string): Promise<void> {
    return this.handleUserRequest('leaveChallenge', { challengeId }, user => {
      const challenge = this.getJoinedChallenge(challengeId, user);
      this.backend.deleteParticipant(challenge, user.id, this.clock.getNowMs());
    });
  }

  removeParticipant(challengeId: string, userId: string): Promise<void> {
    return this.handleUserRequest('removeParticipant', { challengeId, userId }, user => {
      const challenge = this.getJoinedChallenge(challengeId, user);
      const { ownerId, isFinal } = this.toLeaderboard(challenge);
      if (ownerId !== user.id) {
        throw new ApiError('not_owner');
      }
      if (isFinal) {
        throw new ApiError('challenge_final');
      }
      this.backend.deleteParticipant(challenge, userId, this.clock.getNowMs());
    });
  }

  uploadDailySteps(dailySteps: DailySteps): Promise<void> {
    return this.handleUserRequest('uploadDailySteps', { dailySteps }, user => {
      const nowMs = this.clock.getNowMs();
      const latestDate = getLatestCurrentDate(nowMs);
      for (const challenge of Object.values(this.backend.state.challengesById)) {
        const participant = findParticipant(challenge, user);
        const isOpen =
          challenge.startDate <= latestDate && !isResultFinal(challenge.endDate, nowMs);
        if (!participant || !isOpen) {
          continue;
        }
        participant.updatedAtMs = nowMs;
        for (const [date, stepCount] of Object.entries(dailySteps)) {
          if (date >= challenge.startDate && date <= challenge.endDate && date <= latestDate) {
            participant.dailySteps[date] = Math.max(participant.dailySteps[date] ?? 0, stepCount);
          }
        }
      }
    });
  }

  private getJoinedChallenge(challengeId: string, user: Account): StoredChallenge {
    const challenge = this.backend.state.challengesById[challengeId];
    if (!challenge || !findParticipant(challenge, user)) {
      throw new ApiError('challenge_not_found');
    }
    return challenge;
  }

  private getChallengeByCode(inviteCode: string): StoredChallenge {
    const challenge = Object.values(this.backend.state.challengesById).find(
      candidate => candidate.inviteCode === parseInviteCode(inviteCode),
    );
    if (!challenge || isInviteExpired(challenge.endDate, this.clock.getNowMs())) {
      throw new ApiError('challenge_not_found');
    }
    return challenge;
  }

  private toLeaderboard(challenge: StoredChallenge): Leaderboard {
    return this.backend.getLeaderboard(challenge, this.clock.getNowMs());
  }
}
