import {
  combineSlices,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Dependencies } from '../platform/dependencies';
import { externalApi } from './externalApi';
import { localApi } from './localApi';
import { analysisQueueSlice } from './slices/analysisQueueSlice';
import { deviceSlice } from './slices/deviceSlice';
import { entitlementSlice } from './slices/entitlementSlice';
import { notificationTargetSlice } from './slices/notificationTargetSlice';
import { profileSlice } from './slices/profileSlice';
import { stepsSlice } from './slices/stepsSlice';

export const rootReducer = combineSlices(
  localApi,
  externalApi,
  analysisQueueSlice,
  deviceSlice,
  entitlementSlice,
  notificationTargetSlice,
  profileSlice,
  stepsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Dependencies, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, Dependencies>;
