import { createAction } from '@reduxjs/toolkit';
import type { LocalDate } from '../domain/dates';
import type { Profile } from '../domain/profile';
import type { NotificationTarget } from '../platform/notifier';

/** The app started, or returned to the foreground. */
export const appActivated = createAction('app/activated');
export const appBackgrounded = createAction('app/backgrounded');
export const dateChanged = createAction<LocalDate>('app/dateChanged');
export const connectionChanged = createAction<boolean>('app/connectionChanged');
export const urlOpened = createAction<string>('app/urlOpened');
export const notificationPressed = createAction<NotificationTarget>('app/notificationPressed');
export const purchaseUpdated = createAction('app/purchaseUpdated');
/** An import or a deletion changed every kind of record. The payload is the resulting profile. */
export const recordsReplaced = createAction<Profile>('app/recordsReplaced');
