import { deleteCoachMessages, listLatestCoachMessages } from '../../db/coachMessages';
import { coachConsentRecord } from '../../db/records/coachConsentRecord';
import type { CoachMessage } from '../../domain/coach';
import { requestCoachReply, saveCoachQuestion } from '../../services/coach/coachChat';
import { getCoachSummary } from '../../services/coach/getCoachSummary';
import { externalApi, invalidateLocalTags } from '../externalApi';
import { localApi } from '../localApi';
import { toQueryFn } from '../toQueryFn';

const PAGE_SIZE = 40;

const coachLocalApi = localApi.injectEndpoints({
  endpoints: build => ({
    // The page parameter is an offset from the newest message.
    listCoachMessages: build.infiniteQuery<CoachMessage[], void, number>({
      queryFn: toQueryFn(({ database }, { pageParam }: { pageParam: number }) =>
        listLatestCoachMessages(database, { limit: PAGE_SIZE, offset: pageParam }),
      ),
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (lastPage, pages) =>
          lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : undefined,
      },
      providesTags: ['Coach'],
    }),
    saveCoachQuestion: build.mutation({
      queryFn: toQueryFn(saveCoachQuestion),
      invalidatesTags: ['Coach'],
    }),
    clearCoachChat: build.mutation({
      queryFn: toQueryFn(({ database }) => deleteCoachMessages(database)),
      invalidatesTags: ['Coach'],
    }),
    getCoachSummary: build.query({
      queryFn: toQueryFn(getCoachSummary),
      providesTags: ['Meals', 'Profile', 'Steps', 'Weight'],
    }),
    getCoachConsent: build.query({
      queryFn: toQueryFn(({ storage }) => coachConsentRecord.read(storage)),
      providesTags: ['Coach'],
    }),
    setCoachConsent: build.mutation({
      queryFn: toQueryFn(({ storage }, hasConsent: boolean) =>
        coachConsentRecord.write(storage, hasConsent),
      ),
      invalidatesTags: ['Coach'],
    }),
  }),
});

export const coachServerApi = externalApi.injectEndpoints({
  endpoints: build => ({
    requestCoachReply: build.mutation({
      queryFn: toQueryFn(requestCoachReply),
      onQueryStarted: invalidateLocalTags(['Coach']),
    }),
    reportCoachReply: build.mutation({
      queryFn: toQueryFn(({ api }, text: string) => api.coach.reportReply(text)),
    }),
  }),
});

export const {
  useListCoachMessagesInfiniteQuery,
  useSaveCoachQuestionMutation,
  useClearCoachChatMutation,
  useGetCoachSummaryQuery,
  useGetCoachConsentQuery,
  useSetCoachConsentMutation,
} = coachLocalApi;
export const { useRequestCoachReplyMutation, useReportCoachReplyMutation } = coachServerApi;
