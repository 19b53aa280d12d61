import {
  getProductsByPlan,
  purchasePlan,
  restorePurchases,
} from '../../services/premium/purchases';
import { externalApi } from '../externalApi';
import { toQueryFn } from '../toQueryFn';

export const premiumApi = externalApi.injectEndpoints({
  endpoints: build => ({
    getProductsByPlan: build.query({ queryFn: toQueryFn(getProductsByPlan) }),
    purchasePlan: build.mutation({ queryFn: toQueryFn(purchasePlan) }),
    restorePurchases: build.mutation({ queryFn: toQueryFn(restorePurchases) }),
    openSubscriptionSettings: build.mutation({
      queryFn: toQueryFn(({ billing }) => billing.openSubscriptionSettings()),
    }),
  }),
});

export const {
  useGetProductsByPlanQuery,
  usePurchasePlanMutation,
  useRestorePurchasesMutation,
  useOpenSubscriptionSettingsMutation,
} = premiumApi;
