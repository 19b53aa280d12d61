import { useState } from 'react';
import type { PremiumPlan } from '../../../contract/premium';
import type { BillingOutcome, BillingResult } from '../../services/premium/purchases';
import {
  useOpenSubscriptionSettingsMutation,
  usePurchasePlanMutation,
  useRestorePurchasesMutation,
} from '../../store/endpoints/premiumEndpoints';

export type BillingStatus =
  BillingOutcome | 'idle' | 'purchasing' | 'restoring' | 'storeUnavailable';

/** Runs one purchase or restore at a time. `status` describes the latest action. */
export function useBillingActions() {
  const [requestPurchase] = usePurchasePlanMutation();
  const [requestRestore] = useRestorePurchasesMutation();
  const [requestSettings] = useOpenSubscriptionSettingsMutation();
  const [status, setStatus] = useState<BillingStatus>('idle');

  async function runRequest(
    runningStatus: 'purchasing' | 'restoring',
    sendRequest: () => Promise<{ data?: BillingResult }>,
  ) {
    if (status === 'purchasing' || status === 'restoring') {
      return;
    }
    setStatus(runningStatus);
    const { data } = await sendRequest();
    setStatus(data?.outcome ?? 'storeUnavailable');
  }

  async function openSubscriptionSettings() {
    const { error } = await requestSettings();
    setStatus(error ? 'storeUnavailable' : 'idle');
  }

  return {
    status,
    resetStatus: () => setStatus('idle'),
    openSubscriptionSettings,
    purchasePlan: (plan: PremiumPlan) => runRequest('purchasing', () => requestPurchase(plan)),
    restorePurchases: () => runRequest('restoring', requestRestore),
  };
}
