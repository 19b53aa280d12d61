import type { CachedEntitlement } from '../../domain/entitlement';
import { defineRecord } from './defineRecord';

/** The store's last answer, for use while the store is unreachable. */
export const entitlementRecord = defineRecord<CachedEntitlement | null>('entitlement', null);
