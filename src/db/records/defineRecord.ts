import type { KeyValueStorage } from '../../platform/storage';

interface StoredRecord<Value> {
  key: string;
  read(storage: KeyValueStorage): Promise<Value>;
  write(storage: KeyValueStorage, value: Value): Promise<void>;
}

/** Declares a small JSON record in key-value storage. */
export function defineRecord<Value>(key: string, defaultValue: Value): StoredRecord<Value> {
  return {
    key,
    async read(storage) {
      const json = await storage.getItem(key);
      return json === null ? defaultValue : JSON.parse(json);
    },
    write: (storage, value) => storage.setItem(key, JSON.stringify(value)),
  };
}
