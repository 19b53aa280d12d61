import type { Account } from '../../../contract/account';
import { defineRecord } from './defineRecord';

/** Null after signing out. It outlives an expired token, so that sign-in can offer the address. */
export const accountRecord = defineRecord<Account | null>('account', null);
