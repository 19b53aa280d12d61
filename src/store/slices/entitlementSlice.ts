import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Entitlement } from '../../domain/entitlement';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: null as Entitlement | null,
  reducers: {
    entitlementChanged: (_, action: PayloadAction<Entitlement | null>) => action.payload,
  },
});
