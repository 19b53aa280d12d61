import { isAnyOf, isRejectedWithValue, type SerializedError } from '@reduxjs/toolkit';
import { refreshEntitlement } from '../../services/premium/entitlement';
import { premiumApi } from '../endpoints/premiumEndpoints';
import { appActivated, dateChanged, purchaseUpdated } from '../events';
import type { StartListening } from '../rootReducer';
import { entitlementSlice } from '../slices/entitlementSlice';

const { entitlementChanged } = entitlementSlice.actions;
const { purchasePlan, restorePurchases } = premiumApi.endpoints;
const isRefreshEvent = isAnyOf(appActivated, dateChanged, purchaseUpdated);
const isBillingResult = isAnyOf(purchasePlan.matchFulfilled, restorePurchases.matchFulfilled);

/** The subscription has lapsed, or it has renewed and the cached receipt is out of date. */
function isReceiptRejection(action: unknown): boolean {
  return (
    isRejectedWithValue(action) && (action.payload as SerializedError).code === 'premium_required'
  );
}

export function addPremiumListeners(startListening: StartListening): void {
  startListening({
    predicate: action => isRefreshEvent(action) || isReceiptRejection(action),
    async effect(_, { dispatch, extra, pause }) {
      dispatch(entitlementChanged(await pause(refreshEntitlement(extra))));
    },
  });

  startListening({
    predicate: isBillingResult,
    effect({ payload }, { dispatch }) {
      dispatch(entitlementChanged(payload.entitlement));
    },
  });
}
