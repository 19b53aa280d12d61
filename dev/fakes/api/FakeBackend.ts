import type { Account } from '../../../contract/account';
import { isResultFinal } from '../../../contract/challengeDates';
import {
  type ChallengeDraft,
  type DailySteps,
  type Leaderboard,
  rankParticipants,
} from '../../../contract/challenges';
import { generateInviteCode } from '../../../contract/inviteCodes';
import { ApiError } from '../../../src/api/apiError';
import type { Unsubscribe } from '../../../src/platform/subscription';
import { Emitter } from '../Emitter';

interface StoredParticipant {
  userId: string;
  dailySteps: DailySteps;
  updatedAtMs: number | null;
  finalRank?: number;
}

export interface StoredChallenge extends ChallengeDraft {
  id: string;
  inviteCode: string;
  /** In joining order. The first is the owner. */
  participants: StoredParticipant[];
  finalParticipantCount?: number;
}

interface ChallengeSeed extends ChallengeDraft {
  id?: string;
  inviteCode?: string;
  /** The first is the owner. */
  participants: (Partial<StoredParticipant> & { userId: string })[];
}

/** JSON-serialisable, so that the preview can keep it across a reload. */
export interface FakeBackendState {
  lastId: number;
  usersById: Record<string, Account>;
  userIdsByToken: Record<string, string>;
  challengesById: Record<string, StoredChallenge>;
  /** Newest first. */
  sentCodes: { email: string; code: string; sentAtMs: number; isUsed: boolean }[];
}

/** The in-memory rows behind the fake clients. Several sets of clients can share one. */
export class FakeBackend {
  state: FakeBackendState = {
    lastId: 0,
    usersById: {},
    userIdsByToken: {},
    challengesById: {},
    sentCodes: [],
  };

  private readonly changes = new Emitter();

  addUser({ email, displayName = null }: Partial<Omit<Account, 'id'>>): Account {
    const id = this.generateId('user');
    const user = { id, email: email ?? `${id}@example.com`, displayName };
    this.state.usersById[id] = user;
    return { ...user };
  }

  /** Returns the session's token. */
  addSession(userId: string): string {
    const token = this.generateId('token');
    this.state.userIdsByToken[token] = userId;
    return token;
  }

  addChallenge({ id, participants, inviteCode, ...draft }: ChallengeSeed): StoredChallenge {
    const challenge = {
      ...draft,
      id: id ?? this.generateId('challenge'),
      inviteCode: inviteCode ?? generateInviteCode(length => Math.floor(Math.random() * length)),
      participants: participants.map(({ userId, dailySteps, updatedAtMs = null }) => ({
        userId,
        dailySteps: { ...dailySteps },
        updatedAtMs,
      })),
    };
    this.state.challengesById[challenge.id] = challenge;
    return challenge;
  }

  getUserByToken(token: string | null): Account {
    const userId = token && this.state.userIdsByToken[token];
    const user = userId && this.state.usersById[userId];
    if (!user) {
      throw new ApiError('unauthorized');
    }
    return user;
  }

  listChallengesOfUser(userId: string): StoredChallenge[] {
    return Object.values(this.state.challengesById).filter(challenge =>
      challenge.participants.some(participant => participant.userId === userId),
    );
  }

  getLeaderboard(
    { participants, finalParticipantCount, ...challenge }: StoredChallenge,
    nowMs: number,
  ): Leaderboard {
    return {
      ...challenge,
      ownerId: participants[0]?.userId ?? '',
      isFinal: isResultFinal(challenge.endDate, nowMs),
      participantCount: finalParticipantCount ?? participants.length,
      participants: rankParticipants(
        participants.map(entry => ({ ...entry, displayName: this.getDisplayName(entry.userId) })),
      ),
    };
  }

  getDisplayName(userId: string): string {
    return this.state.usersById[userId]?.displayName ?? '';
  }

  /** A final result keeps its ranks and participant count. */
  deleteParticipant(challenge: StoredChallenge, userId: string, nowMs: number): void {
    const result = this.getLeaderboard(challenge, nowMs);
    if (result.isFinal) {
      challenge.finalParticipantCount = result.participantCount;
      for (const stored of challenge.participants) {
        stored.finalRank = result.participants.find(entry => entry.userId === stored.userId)?.rank;
      }
    }
    challenge.participants = challenge.participants.filter(entry => entry.userId !== userId);
    if (challenge.participants.length === 0) {
      delete this.state.challengesById[challenge.id];
    }
  }

  /** Calls `listener` after each request that a fake client completes. */
  subscribeToChanges(listener: () => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  notifyListeners(): void {
    this.changes.emit();
  }

  private generateId(prefix: string): string {
    this.state.lastId += 1;
    return `${prefix}-${this.state.lastId}`;
  }
}
