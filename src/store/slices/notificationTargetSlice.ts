import { createSlice } from '@reduxjs/toolkit';
import type { NotificationTarget } from '../../platform/notifier';
import { notificationPressed } from '../events';

/** The target of a pressed notification, kept until the navigator has opened it. */
export const notificationTargetSlice = createSlice({
  name: 'notificationTarget',
  initialState: null as NotificationTarget | null,
  reducers: { notificationTargetOpened: () => null },
  extraReducers: builder => builder.addCase(notificationPressed, (_, action) => action.payload),
});

export const { notificationTargetOpened } = notificationTargetSlice.actions;
