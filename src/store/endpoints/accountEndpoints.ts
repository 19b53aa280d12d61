import {
  deleteAccount,
  requestSignInCode,
  setDisplayName,
  signIn,
  signOut,
} from '../../services/account/accountActions';
import { getAccountState } from '../../services/account/session';
import { externalApi, invalidateLocalTags } from '../externalApi';
import { localApi } from '../localApi';
import { toQueryFn } from '../toQueryFn';

const onQueryStarted = invalidateLocalTags(['Account', 'Challenges']);

export const { useGetAccountStateQuery } = localApi.injectEndpoints({
  endpoints: build => ({
    getAccountState: build.query({
      queryFn: toQueryFn(getAccountState),
      providesTags: ['Account'],
    }),
  }),
});

export const {
  useRequestSignInCodeMutation,
  useSignInMutation,
  useSetDisplayNameMutation,
  useSignOutMutation,
  useDeleteAccountMutation,
} = externalApi.injectEndpoints({
  endpoints: build => ({
    requestSignInCode: build.mutation({ queryFn: toQueryFn(requestSignInCode) }),
    signIn: build.mutation({ queryFn: toQueryFn(signIn), onQueryStarted }),
    setDisplayName: build.mutation({ queryFn: toQueryFn(setDisplayName), onQueryStarted }),
    signOut: build.mutation<void, void>({ queryFn: toQueryFn(signOut), onQueryStarted }),
    deleteAccount: build.mutation<void, void>({
      queryFn: toQueryFn(deleteAccount),
      onQueryStarted,
    }),
  }),
});
