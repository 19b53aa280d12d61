import { type SupportDraft, supportDraftRecord } from '../../db/records/supportDraftRecord';
import { sendSupportRequest } from '../../services/sendSupportRequest';
import { externalApi } from '../externalApi';
import { localApi } from '../localApi';
import { toQueryFn } from '../toQueryFn';

export const { useGetSupportDraftQuery, useSaveSupportDraftMutation } = localApi.injectEndpoints({
  endpoints: build => ({
    getSupportDraft: build.query({
      queryFn: toQueryFn(({ storage }) => supportDraftRecord.read(storage)),
      providesTags: ['Support'],
    }),
    saveSupportDraft: build.mutation({
      queryFn: toQueryFn(({ storage }, draft: SupportDraft) =>
        supportDraftRecord.write(storage, draft),
      ),
      invalidatesTags: ['Support'],
    }),
  }),
});

export const { useSendSupportRequestMutation } = externalApi.injectEndpoints({
  endpoints: build => ({
    sendSupportRequest: build.mutation({ queryFn: toQueryFn(sendSupportRequest) }),
  }),
});
