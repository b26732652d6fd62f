import {
  createStore,
  del,
  get,
  promisifyRequest,
  set,
  setMany,
} from 'idb-keyval';

import type { KeyValueStorage } from '@/shared/ports';

export interface BulkStorage extends KeyValueStorage {
  /** Writes `entries` in one transaction. */
  setItems(entries: [key: string, value: string][]): Promise<void>;
}

/** Uses IndexedDB because 10,000 notes exceed the localStorage quota. */
export function createIndexedDbStorage(databaseName: string): BulkStorage {
  const withStore = createStore(databaseName, 'entries');
  return {
    getItem: async (key) => (await get<string>(key, withStore)) ?? null,
    listEntries: (keyPrefix) =>
      withStore('readonly', async (store) => {
        const range = IDBKeyRange.bound(keyPrefix, `${keyPrefix}\uffff`);
        const [keys, values] = await Promise.all([
          promisifyRequest(store.getAllKeys(range)),
          promisifyRequest<string[]>(store.getAll(range)),
        ]);
        return keys.map((key, index): [string, string] => [
          String(key),
          values[index],
        ]);
      }),
    setItem: (key, value) => set(key, value, withStore),
    setItems: (entries) => setMany(entries, withStore),
    removeItem: (key) => del(key, withStore),
  };
}
