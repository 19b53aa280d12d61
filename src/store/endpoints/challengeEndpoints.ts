import { pendingInviteRecord } from '../../db/records/challengeRecords';
import { getCachedLeaderboard, getChallengeCache } from '../../services/challenges/challengeCache';
import {
  createChallenge,
  getInvite,
  joinChallenge,
  leaveChallenge,
  removeParticipant,
} from '../../services/challenges/membership';
import { refreshLeaderboard, syncChallenges } from '../../services/challenges/syncChallenges';
import { externalApi, invalidateLocalTags } from '../externalApi';
import { localApi } from '../localApi';
import { toQueryFn } from '../toQueryFn';

/** Screens draw these records, so they never wait for the server. */
export const challengeRecordApi = localApi.injectEndpoints({
  endpoints: build => ({
    getChallengeCache: build.query({
      queryFn: toQueryFn(getChallengeCache),
      providesTags: ['Challenges'],
    }),
    getCachedLeaderboard: build.query({
      queryFn: toQueryFn(getCachedLeaderboard),
      providesTags: ['Challenges'],
    }),
    getPendingInvite: build.query({
      queryFn: toQueryFn(({ storage }) => pendingInviteRecord.read(storage)),
      providesTags: ['Challenges'],
    }),
    setPendingInvite: build.mutation({
      queryFn: toQueryFn(({ storage }, inviteCode: string | null) =>
        pendingInviteRecord.write(storage, inviteCode),
      ),
      invalidatesTags: ['Challenges'],
    }),
  }),
});

// Besides the cache, a request can store new steps, award the win badge or end the session (401).
const onQueryStarted = invalidateLocalTags(['Account', 'Badges', 'Challenges', 'Steps']);

export const challengeServerApi = externalApi.injectEndpoints({
  endpoints: build => ({
    // The two refreshes are queries, so that screens and the timer share a request and its error.
    syncChallenges: build.query({ queryFn: toQueryFn(syncChallenges), onQueryStarted }),
    refreshLeaderboard: build.query({
      queryFn: toQueryFn(refreshLeaderboard),
      providesTags: ['Leaderboard'],
      keepUnusedDataFor: 0,
      onQueryStarted,
    }),
    getInvite: build.query({
      queryFn: toQueryFn(getInvite),
      keepUnusedDataFor: 0,
      onQueryStarted,
    }),
    createChallenge: build.mutation({ queryFn: toQueryFn(createChallenge), onQueryStarted }),
    joinChallenge: build.mutation({ queryFn: toQueryFn(joinChallenge), onQueryStarted }),
    leaveChallenge: build.mutation({ queryFn: toQueryFn(leaveChallenge), onQueryStarted }),
    removeParticipant: build.mutation({ queryFn: toQueryFn(removeParticipant), onQueryStarted }),
  }),
});

export const {
  useGetChallengeCacheQuery,
  useGetCachedLeaderboardQuery,
  useGetPendingInviteQuery,
  useSetPendingInviteMutation,
} = challengeRecordApi;

export const {
  useSyncChallengesQuery,
  useRefreshLeaderboardQuery,
  useGetInviteQuery,
  useCreateChallengeMutation,
  useJoinChallengeMutation,
  useLeaveChallengeMutation,
  useRemoveParticipantMutation,
} = challengeServerApi;
