import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import chunk from 'lodash/chunk';
import pLimit from 'p-limit';

import type { KeyValueStorage } from '@/shared/ports';

/** `multiGet` removes duplicate keys in quadratic time, so large reads are split. */
const MAX_KEYS_PER_READ = 500;

async function listEntries(
  asyncStorage: AsyncStorageStatic,
  keyPrefix: string
) {
  const allKeys = await asyncStorage.getAllKeys();
  const matchingKeys = allKeys.filter((key) => key.startsWith(keyPrefix));
  const entries: [string, string][] = [];
  for (const keys of chunk(matchingKeys, MAX_KEYS_PER_READ)) {
    for (const [key, value] of await asyncStorage.multiGet(keys)) {
      if (value !== null) entries.push([key, value]);
    }
  }
  return entries;
}

/** Consecutive `setItem` calls share one `multiSet`, because iOS rewrites the whole store on every write. */
export function createKeyValueStorage(
  asyncStorage: AsyncStorageStatic
): KeyValueStorage {
  const runSerially = pLimit(1);
  let openBatch: {
    values: Map<string, string>;
    completion: Promise<void>;
  } | null = null;

  function createBatch() {
    const values = new Map<string, string>();
    const completion = runSerially(() => {
      if (openBatch?.values === values) openBatch = null;
      return asyncStorage.multiSet([...values]);
    });
    return { values, completion };
  }

  /** Closes the open batch, so that a later write cannot precede `operation`. */
  function runAfterWrites<Result>(operation: () => Promise<Result>) {
    openBatch = null;
    return runSerially(operation);
  }

  return {
    getItem: (key) => runAfterWrites(() => asyncStorage.getItem(key)),
    listEntries: (keyPrefix) =>
      runAfterWrites(() => listEntries(asyncStorage, keyPrefix)),
    removeItem: (key) => runAfterWrites(() => asyncStorage.removeItem(key)),
    setItem(key, value) {
      openBatch ??= createBatch();
      openBatch.values.set(key, value);
      return openBatch.completion;
    },
  };
}
