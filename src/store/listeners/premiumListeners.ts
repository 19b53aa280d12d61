import { isAnyOf } from '@reduxjs/toolkit';
import { appActivated, purchaseUpdated } from '../events';
import type { StartListening } from '../rootReducer';
import { entitlementSlice } from '../slices/entitlementSlice';

export function addPremiumListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(appActivated, purchaseUpdated),
    async effect(_, { dispatch, extra }) {
      dispatch(entitlementSlice.actions.entitlementChanged(await extra.billing.getEntitlement()));
    },
  });
}
