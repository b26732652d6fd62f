import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import chunk from 'lodash/chunk';

import type { KeyValueStorage } from '@/shared/ports';

/** `multiGet` removes duplicate keys in quadratic time, so large reads are split. */
const MAX_KEYS_PER_READ = 500;

export function createKeyValueStorage(
  asyncStorage: AsyncStorageStatic
): KeyValueStorage {
  return {
    getItem: (key) => asyncStorage.getItem(key),
    setItem: (key, value) => asyncStorage.setItem(key, value),
    removeItem: (key) => asyncStorage.removeItem(key),
    async listEntries(keyPrefix) {
      const allKeys = await asyncStorage.getAllKeys();
      const matchingKeys = allKeys.filter((key) => key.startsWith(keyPrefix));
      const entries: [string, string][] = [];
      for (const keys of chunk(matchingKeys, MAX_KEYS_PER_READ)) {
        for (const [key, value] of await asyncStorage.multiGet(keys)) {
          // `value` is null when `key` was removed after `getAllKeys`.
          if (value !== null) entries.push([key, value]);
        }
      }
      return entries;
    },
  };
}
