import { entitlementRecord } from '../../db/records/entitlementRecord';
import {
  type CachedEntitlement,
  type Entitlement,
  getCacheExpiryMs,
} from '../../domain/entitlement';
import type { Dependencies } from '../../platform/dependencies';

async function fetchEntitlement({
  billing,
  clock,
}: Dependencies): Promise<CachedEntitlement | null> {
  const entitlement = await billing.getEntitlement();
  return entitlement && { ...entitlement, confirmedAtMs: clock.getNowMs() };
}

async function readUnexpiredCache({
  clock,
  storage,
}: Dependencies): Promise<CachedEntitlement | null> {
  const entitlement = await entitlementRecord.read(storage);
  return entitlement && clock.getNowMs() < getCacheExpiryMs(entitlement) ? entitlement : null;
}

/** Caches and returns the store's entitlement. While the store fails, returns the cached one. */
export function refreshEntitlement(dependencies: Dependencies): Promise<Entitlement | null> {
  // Without the lock, a slow answer from before a purchase could overwrite the purchase.
  return dependencies.locks.runExclusive('entitlement', async () => {
    const entitlement = await fetchEntitlement(dependencies).catch(() =>
      readUnexpiredCache(dependencies),
    );
    // A full disk must not withhold a paid subscription. The next refresh repeats the write.
    await entitlementRecord.write(dependencies.storage, entitlement).catch(() => {});
    return entitlement;
  });
}
