import type { Clock } from './clock';

export interface ExpiringValue<Value> {
  value: Value;
  expiresAtMs: number;
}

/** Concurrent calls for one key share one load. A failed load is not cached. */
export function createExpiringCache<Value>(clock: Clock) {
  const entries = new Map<string, ExpiringValue<Promise<Value>>>();

  function deleteExpiredEntries(nowMs: number): void {
    for (const [key, entry] of entries) {
      if (entry.expiresAtMs <= nowMs) {
        entries.delete(key);
      }
    }
  }

  return {
    getValue(key: string, loadValue: () => Promise<ExpiringValue<Value>>): Promise<Value> {
      const nowMs = clock.getNowMs();
      const entry = entries.get(key);
      if (entry && entry.expiresAtMs > nowMs) {
        return entry.value;
      }

      deleteExpiredEntries(nowMs);
      const value: Promise<Value> = loadValue().then(
        loaded => {
          entries.set(key, { value, expiresAtMs: loaded.expiresAtMs });
          return loaded.value;
        },
        error => {
          entries.delete(key);
          throw error;
        },
      );
      entries.set(key, { value, expiresAtMs: Infinity });
      return value;
    },
  };
}
